import { articles } from './articles';
import { common } from './common';
import * as estimateMessages from './estimate';
import * as homeMessages from './home';
import * as planMessages from './plans';
import { report } from './report';
import * as settingsMessages from './settings';
import * as tradeMessages from './trade';
import { wizard } from './wizard';

export const enGB = {
  ...common,
  ...estimateMessages,
  ...homeMessages,
  ...planMessages,
  ...settingsMessages,
  ...tradeMessages,
  articles,
  report,
  wizard,
} as const;

import { common } from './common';
import { report } from './report';

export const enGB = { ...common, report } as const;

import { createContext } from 'react';

import type { Formatters } from '@/i18n/formatters';
import type { Services } from '@/services/types';
import type { Stores } from '@/stores/createStores';

import type { PlatformComponents } from './platformComponents';

export interface AppDependencies {
  services: Services;
  components: PlatformComponents;
  stores: Stores;
  formatters: Formatters;
}

export const AppContext = createContext<AppDependencies | null>(null);

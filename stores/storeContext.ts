import type { Access } from '@/domain/entitlement';
import type { Services } from '@/services/types';

import { ActionError } from './actionError';
import type { RunExclusive } from './hydrationStore';

/** What each store needs from the others. */
export interface StoreContext {
  services: Services;
  runExclusive: RunExclusive;
  getCurrentAccess: (projectId: string | null) => Access;
  hasProject: (projectId: string) => boolean;
}

export function assertTradeEditable({ getCurrentAccess }: StoreContext): void {
  if (getCurrentAccess(null).tradeTools !== 'editable') throw new ActionError('locked');
}

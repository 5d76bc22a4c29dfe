import { getAccess } from '@/domain/entitlement';
import type { Services } from '@/services/types';

import { createBackupActions } from './backupActions';
import { createBusinessStore } from './businessStore';
import { createEntitlementStore } from './entitlementStore';
import { createHydrationStore } from './hydrationStore';
import { createProjectStore } from './projectStore';
import { createPurchaseStore } from './purchaseStore';
import type { StoreContext } from './storeContext';

/** Creates the stores and starts hydration. */
export function createStores(services: Services) {
  const hydrationStore = createHydrationStore(async (): Promise<void> => {
    const keys = await services.storage.getAllKeys();
    await entitlementStore.load(keys);
    await businessStore.load(keys);
    await projectStore.load(keys);
  });
  const context: StoreContext = {
    services,
    runExclusive: hydrationStore.runExclusive,
    getCurrentAccess: (projectId) =>
      getAccess({
        entitlement: entitlementStore.getState().entitlement,
        projectId,
        projectCount: projectStore.getState().projects.size,
        now: Date.now(),
      }),
    hasProject: (projectId) => projectStore.getState().projects.has(projectId),
  };
  const entitlementStore = createEntitlementStore(context);
  const businessStore = createBusinessStore(context);
  const projectStore = createProjectStore(
    context,
    () => businessStore.getState().profile.defaultMarkupPct,
  );
  void hydrationStore.hydrate();

  return {
    hydrationStore,
    entitlementStore,
    businessStore,
    projectStore,
    purchaseStore: createPurchaseStore(services.billing, entitlementStore),
    backupActions: createBackupActions(context, projectStore, businessStore),
  };
}

export type Stores = ReturnType<typeof createStores>;

import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, mergeEntitlement } from '@/domain/entitlement';
import { EntitlementSchema } from '@/domain/schemas';
import type { Entitlement } from '@/domain/types';

import { ActionError } from './actionError';
import { createRecordRepository, type UnreadableReason } from './recordRepository';
import type { StoreContext } from './storeContext';

const CacheSchema = v.object({
  entitlement: EntitlementSchema,
  /** Stored before payment starts, so the pass reaches its project even if the app is killed. */
  pendingPassProjectId: v.nullable(v.string()),
});

type Cache = v.InferOutput<typeof CacheSchema>;

interface EntitlementState extends Cache {
  /** The time at which screens evaluate access. */
  now: number;
  /** The app store's last response is in force, but writing it failed. */
  hasUnsavedResponse: boolean;
  unreadableReasons: UnreadableReason[];
}

export function createEntitlementStore(context: StoreContext) {
  const { services, runExclusive, getCurrentAccess, hasProject } = context;
  const store = createStore<EntitlementState>(() => ({
    entitlement: FREE_ENTITLEMENT,
    pendingPassProjectId: null,
    now: Date.now(),
    hasUnsavedResponse: false,
    unreadableReasons: [],
  }));
  const repository = createRecordRepository({
    storage: services.storage,
    name: 'entitlement',
    schema: CacheSchema,
    getId: () => 'cache',
  });
  let responseCount = 0;
  /** A response that arrived while hydration had failed. */
  let deferredResponse: Entitlement | null = null;

  async function commitCache(changes: Partial<Cache>): Promise<void> {
    await repository.saveAll([{ ...store.getState(), ...changes }]);
    const unreadableReasons = repository.getUnreadableReasons();
    store.setState({ ...changes, hasUnsavedResponse: false, unreadableReasons });
  }

  /** What was paid for is granted even when the cache cannot be written. */
  function applyResponse(response: Entitlement): Promise<void> {
    responseCount += 1;
    deferredResponse = null;
    return runExclusive(async () => {
      const { entitlement, pendingPassProjectId } = store.getState();
      store.setState({
        entitlement: mergeEntitlement(entitlement, response, pendingPassProjectId),
        pendingPassProjectId: response.hasPass ? null : pendingPassProjectId,
        now: Date.now(),
      });
      await commitCache({}).catch(() => store.setState({ hasUnsavedResponse: true }));
    }).catch((error: unknown) => {
      if (!(error instanceof ActionError)) throw error;
      deferredResponse = response;
    });
  }

  /** Re-evaluates access and asks the app store. A failed check leaves the cache as it is. */
  async function refresh(): Promise<void> {
    store.setState({ now: Date.now() });
    const initialResponseCount = responseCount;
    const response = await services.billing.getEntitlement().catch(() => null);
    // A purchase that completed during the check is newer than this response.
    if (response && responseCount === initialResponseCount) await applyResponse(response);
  }

  return {
    ...store,
    applyResponse,
    refresh,

    async load(keys: readonly string[]) {
      const [cache] = await repository.loadAll(keys);
      const unreadableReasons = repository.getUnreadableReasons();
      store.setState({ ...cache, now: Date.now(), unreadableReasons });
      // The queue runs it after hydration, so awaiting it here would deadlock.
      if (deferredResponse) void applyResponse(deferredResponse);
    },

    saveCache: () => runExclusive(() => commitCache({})),

    setPendingPassProject: (pendingPassProjectId: string | null) =>
      runExclusive(() => commitCache({ pendingPassProjectId })),

    assignPass: (projectId: string) =>
      runExclusive(async () => {
        if (!hasProject(projectId)) throw new ActionError('notFound');
        const access = getCurrentAccess(projectId);
        if (access.isActiveProject) return;
        if (!access.canAssignPass) throw new ActionError('locked');
        const { entitlement } = store.getState();
        await commitCache({ entitlement: { ...entitlement, passProjectId: projectId } });
      }),
  };
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;

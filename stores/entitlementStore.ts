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
  /** The app store's last answer is in force, but writing it failed. */
  hasUnsavedAnswer: boolean;
  unreadableReasons: UnreadableReason[];
}

export function createEntitlementStore(context: StoreContext) {
  const { services, runExclusive, getCurrentAccess, hasProject } = context;
  const store = createStore<EntitlementState>(() => ({
    entitlement: FREE_ENTITLEMENT,
    pendingPassProjectId: null,
    now: Date.now(),
    hasUnsavedAnswer: false,
    unreadableReasons: [],
  }));
  const repository = createRecordRepository({
    storage: services.storage,
    name: 'entitlement',
    schema: CacheSchema,
    getId: () => 'cache',
  });
  let answerCount = 0;
  /** An answer that arrived while hydration had failed. */
  let deferredAnswer: Entitlement | null = null;

  async function commitCache(changes: Partial<Cache>): Promise<void> {
    await repository.saveAll([{ ...store.getState(), ...changes }]);
    const unreadableReasons = repository.getUnreadableReasons();
    store.setState({ ...changes, hasUnsavedAnswer: false, unreadableReasons });
  }

  /** What was paid for is granted even when the cache cannot be written. */
  function applyAnswer(answer: Entitlement): Promise<void> {
    answerCount += 1;
    deferredAnswer = null;
    return runExclusive(async () => {
      const { entitlement, pendingPassProjectId } = store.getState();
      store.setState({
        entitlement: mergeEntitlement(entitlement, answer, pendingPassProjectId),
        pendingPassProjectId: answer.hasPass ? null : pendingPassProjectId,
        now: Date.now(),
      });
      await commitCache({}).catch(() => store.setState({ hasUnsavedAnswer: true }));
    }).catch((error: unknown) => {
      if (!(error instanceof ActionError)) throw error;
      deferredAnswer = answer;
    });
  }

  /** Re-evaluates access and asks the app store. A failed check leaves the cache as it is. */
  async function refresh(): Promise<void> {
    store.setState({ now: Date.now() });
    const initialAnswerCount = answerCount;
    const answer = await services.billing.getEntitlement().catch(() => null);
    // A purchase that completed during the check is newer than this answer.
    if (answer && answerCount === initialAnswerCount) await applyAnswer(answer);
  }

  return {
    ...store,
    applyAnswer,
    refresh,

    async load(keys: readonly string[]) {
      const [cache] = await repository.loadAll(keys);
      const unreadableReasons = repository.getUnreadableReasons();
      store.setState({ ...cache, now: Date.now(), unreadableReasons });
      // The queue runs it after hydration, so awaiting it here would deadlock.
      if (deferredAnswer) void applyAnswer(deferredAnswer);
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

import { useStore } from 'zustand';

import { getAccess, PROJECT_LIMITS, type Access } from '@/domain/entitlement';

import { useStores } from './useApp';

export function useAccess(projectId: string | null = null): Access {
  const { entitlementStore, projectStore } = useStores();
  const entitlement = useStore(entitlementStore, (state) => state.entitlement);
  const now = useStore(entitlementStore, (state) => state.now);
  // Counts above the highest finite limit give the same access, and need not re-render anything.
  const projectCount = useStore(projectStore, (state) =>
    Math.min(state.projects.size, PROJECT_LIMITS.pass),
  );
  return getAccess({ entitlement, projectId, projectCount, now });
}

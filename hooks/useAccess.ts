import { useStore } from 'zustand';

import { getAccess, type Access } from '@/domain/entitlement';

import { useStores } from './useApp';

export function useAccess(projectId: string | null = null): Access {
  const { entitlementStore, projectStore } = useStores();
  const entitlement = useStore(entitlementStore, (state) => state.entitlement);
  const now = useStore(entitlementStore, (state) => state.now);
  const projectCount = useStore(projectStore, (state) => state.projects.size);
  return getAccess({ entitlement, projectId, projectCount, now });
}

import { useStore } from 'zustand';

import type { Project } from '@/domain/types';

import { useStores } from './useApp';

export function useProject(id: string | null | undefined): Project | undefined {
  const { projectStore } = useStores();
  return useStore(projectStore, (state) => (id ? state.projects.get(id) : undefined));
}

/** The project that holds the pass. There is none once that project is deleted. */
export function usePassProject(): Project | undefined {
  const { entitlementStore } = useStores();
  return useProject(useStore(entitlementStore, (state) => state.entitlement.passProjectId));
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useProject } from '@/hooks/useProject';
import { useOpenSheet } from '@/hooks/useSheet';

import { DuplicateProjectSheet } from './projectSheets';

/** Resumes a duplication that Upgrade interrupted, which returns here with `duplicateId`. */
export function useDuplicateRequest(): void {
  const router = useRouter();
  const openSheet = useOpenSheet();
  const project = useProject(useLocalSearchParams<{ duplicateId?: string }>().duplicateId);
  const hasRequest = project !== undefined;

  const resumeDuplication = useEffectEvent(() => {
    router.setParams({ duplicateId: undefined });
    if (project) openSheet(<DuplicateProjectSheet project={project} />);
  });
  useEffect(() => {
    if (hasRequest) resumeDuplication();
  }, [hasRequest]);
}

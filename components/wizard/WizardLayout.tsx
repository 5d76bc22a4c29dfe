import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { getUpgradeHref } from '@/components/access/features';
import { AppStack } from '@/components/shell/AppStack';
import { NotFoundScreen } from '@/components/shell/errorScreens';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { WizardContext } from '@/contexts/wizardContext';
import type { Project } from '@/domain/types';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters, useServices } from '@/hooks/useApp';
import { useProject } from '@/hooks/useProject';
import { createDraftStore } from '@/stores/draftStore';

function WizardSteps({ project }: { project: Project | undefined }) {
  const router = useRouter();
  const { locale } = useServices();
  const { formatFieldValue } = useFormatters();
  const [draftStore] = useState(() => createDraftStore({ project, locale, formatFieldValue }));
  const leaveWizard = useDiscardGuard(useStore(draftStore, draftStore.hasChanges));

  function showResult(id: string) {
    leaveWizard(() => router.dismissTo({ pathname: '/project/[id]', params: { id } }));
  }

  return (
    <WizardContext value={{ draftStore, project, showResult }}>
      <AppStack />
    </WizardContext>
  );
}

export function WizardLayout() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  // Read once: later steps have no parameters, and saving uses up the free slot.
  const [entry] = useState({
    isEditing: projectId !== undefined,
    project: useProject(projectId),
    canCreateProject: useAccess().canCreateProject,
  });

  if (entry.isEditing && !entry.project) return <NotFoundScreen />;
  if (!entry.isEditing && !entry.canCreateProject) {
    return <Redirect href={getUpgradeHref('newProject', null)} />;
  }
  return <WizardSteps project={entry.project} />;
}

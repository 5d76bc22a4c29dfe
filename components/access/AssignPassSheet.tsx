import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useStores } from '@/hooks/useApp';
import { usePassProject, useProject } from '@/hooks/useProject';

interface AssignPassSheetProps {
  projectId: string;
  onAssigned?: () => void;
}

export function AssignPassSheet({ projectId, onAssigned }: AssignPassSheetProps) {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  const name = useProject(projectId)?.name ?? '';
  // The text must not change while the sheet closes.
  const [previousProject] = useState(usePassProject());

  return (
    <ConfirmationSheet
      title={t(previousProject ? 'access.movePassTitle' : 'access.usePassTitle')}
      message={
        previousProject
          ? t('access.movePassMessage', { name, previousName: previousProject.name })
          : t('access.usePassMessage', { name })
      }
      confirmLabel={t('access.usePass')}
      onConfirm={() => entitlementStore.assignPass(projectId).then(onAssigned)}
    />
  );
}

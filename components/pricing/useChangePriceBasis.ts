import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/useAction';
import type { PriceBasis, Project } from '@/domain/types';
import { useStores } from '@/hooks/useApp';

/** Reprices the project and offers to undo it. */
export function useChangePriceBasis(project: Project) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const { showFailure } = useFailureToast();

  function undoChange(): void {
    projectStore.undoPriceBasis(project).catch((error: unknown) => showFailure(error, undoChange));
  }

  return async function changePriceBasis(priceBasis: PriceBasis | undefined): Promise<void> {
    await projectStore.setPriceBasis(project.id, priceBasis);
    showToast(t(`priceBasis.changed.${priceBasis?.type ?? 'default'}`), {
      action: { label: t('actions.undo'), onPress: undoChange },
    });
  };
}

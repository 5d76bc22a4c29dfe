import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { findNewerEstimate } from '@/domain/project';
import { useFormatters, useStores } from '@/hooks/useApp';

/** A saved estimate never changes by itself, so newer bundled prices are offered here. */
export function NewerDataNotice({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const { formatMoney } = useFormatters();
  const { runAction } = useAction();
  const estimate = findNewerEstimate(project);
  if (!estimate) return null;

  return (
    <Notice
      icon="refresh"
      message={t('result.newerData')}
      action={{
        label: t('result.updateTo', { amount: formatMoney(estimate.mid, estimate.currency) }),
        onPress: () => runAction(() => projectStore.setPriceBasis(project.id, project.priceBasis)),
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useApp';

import { useDraftField, useWizard } from './useWizard';

/** Describes a price factor: 1.15 is "15% more". */
export function useFactorLabel(factor: number): string {
  const { t } = useTranslation();
  const { project } = useWizard();
  const countryCode = useDraftField('countryCode');
  const category = useDraftField('category');
  const percent = useFormatters().formatPercent(Math.abs(factor - 1));
  const keepsCustomRate =
    project?.priceBasis?.type === 'customRate' &&
    project.countryCode === countryCode &&
    project.category === category;

  if (keepsCustomRate) return t('wizard.effect.customRate');
  if (factor === 1) return t('wizard.effect.none');
  return t(factor > 1 ? 'wizard.effect.more' : 'wizard.effect.less', { percent });
}

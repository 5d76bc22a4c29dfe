import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useApp';

/** Describes a price factor: 1.15 is "15% more". */
export function useFactorLabel(factor: number): string {
  const { t } = useTranslation();
  const percent = useFormatters().formatPercent(Math.abs(factor - 1));
  if (factor === 1) return t('wizard.effect.none');
  return t(factor > 1 ? 'wizard.effect.more' : 'wizard.effect.less', { percent });
}

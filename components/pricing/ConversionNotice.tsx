import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Notice } from '@/components/ui/Notice';
import { getPriceSource } from '@/domain/priceSource';
import { getMarket } from '@/domain/referenceData';
import { useOpenSheet } from '@/hooks/useSheet';

import { PriceBasisSheet } from './PriceBasisSheet';

/** Says how rough a converted figure is. It renders nothing for a figure that is not converted. */
export function ConversionNotice({ project }: ProjectProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { type } = getPriceSource(project);
  if (type !== 'ppp' && type !== 'fxFallback') return null;

  const { hasHighInflation } = getMarket(project.countryCode);
  const isVeryRough = type === 'fxFallback' || hasHighInflation;
  const sentences = [t(`conversion.${type}`), hasHighInflation && t('conversion.highInflation')];
  return (
    <Notice
      tone={isVeryRough ? 'amber' : 'neutral'}
      icon={isVeryRough ? 'warning' : 'swap-horizontal'}
      title={t(isVeryRough ? 'conversion.veryRough' : 'conversion.rough')}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('conversion.useOwnRate'),
        onPress: () => openSheet(<PriceBasisSheet project={project} initialType="customRate" />),
      }}
    />
  );
}

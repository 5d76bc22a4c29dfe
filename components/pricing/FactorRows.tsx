import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { GroupedCard } from '@/components/ui/Card';
import { MoneyRow } from '@/components/ui/MoneyRow';
import {
  AREA_FACTORS,
  calculateEstimate,
  FINISH_FACTORS,
  getMarketFactor,
} from '@/domain/estimate';
import { findLocalRate, getCostRate, getMarket } from '@/domain/referenceData';
import { convertToM2 } from '@/domain/size';
import { useFormatters } from '@/hooks/useApp';
import { getUnitSymbol } from '@/i18n/formatters';

/** Each factor of the midpoint, with its value and its source, from the bundled data. */
export function FactorRows({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatMoney, formatExactMoney, formatUnitCost, formatNumber, formatSize } =
    useFormatters();
  const { priceBasis, countryCode, category, finish, areaType, size, unit } = project;
  const { mid, currency, sourceType, dataYear } = calculateEstimate(project);
  const localRate = priceBasis?.type === 'localPrices' && findLocalRate(countryCode, category);
  const isCustom = priceBasis?.type === 'customRate';
  const isConverted = !priceBasis && countryCode !== 'GB';
  const needsMetricSize = !isCustom && unit !== 'm2';
  const country = getMarket(countryCode).name;
  const formatFactor = (factor: number) => `× ${formatNumber(factor, 6)}`;

  return (
    <GroupedCard>
      {!priceBasis && (
        <MoneyRow
          label={t('working.baselineRate')}
          detail={t('working.baselineSource')}
          value={formatUnitCost(getCostRate(category, finish).gbpPerM2, 'GBP')}
        />
      )}
      {localRate && (
        <MoneyRow
          label={t('working.localRate')}
          detail={t('working.localSource', {
            country,
            count: localRate.sourceCount,
            year: localRate.dataYear,
          })}
          value={formatUnitCost(localRate.typicalPerM2, currency)}
        />
      )}
      {isCustom && (
        <MoneyRow
          label={t('priceBasis.rateLabel', { unit: getUnitSymbol(unit) })}
          detail={t('priceBasis.customDetail')}
          value={formatExactMoney(priceBasis.ratePerUnit, currency)}
        />
      )}
      <MoneyRow
        label={t('working.size')}
        detail={
          needsMetricSize
            ? t('working.convertedSize', { size: formatSize(size, unit) })
            : t('working.enteredSize')
        }
        value={`× ${needsMetricSize ? formatSize(convertToM2(size, unit), 'm2', 4) : formatSize(size, unit)}`}
      />
      {!isCustom && (
        <MoneyRow
          label={t('working.finish', { finish: t(`finishes.${finish}`) })}
          detail={t('working.finishSource')}
          value={formatFactor(FINISH_FACTORS[finish])}
        />
      )}
      {!isCustom && (
        <MoneyRow
          label={t(`areaTypes.${areaType}`)}
          detail={t('working.areaSource')}
          value={formatFactor(AREA_FACTORS[areaType])}
        />
      )}
      {isConverted && (
        <MoneyRow
          label={country}
          detail={t(`working.marketSources.${sourceType}`, { currency, year: dataYear })}
          value={formatFactor(getMarketFactor(countryCode))}
        />
      )}
      <MoneyRow isTotal label={t('result.midpoint')} value={formatMoney(mid, currency)} />
    </GroupedCard>
  );
}

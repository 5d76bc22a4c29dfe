import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { GroupedCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { NumberField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { calculateEstimate } from '@/domain/estimate';
import { getPriceSource } from '@/domain/priceSource';
import { findLocalRate, getMarket } from '@/domain/referenceData';
import type { PriceBasis } from '@/domain/types';
import { getCustomRateRule } from '@/domain/validation';
import { useFormatters } from '@/hooks/useApp';
import { submitFields, useNumberField } from '@/hooks/useField';
import { getUnitSymbol } from '@/i18n/formatters';

import { useChangePriceBasis } from './useChangePriceBasis';

type BasisType = PriceBasis['type'] | 'default';

export function PriceBasisSheet({
  project,
  initialType,
}: ProjectProps & { initialType?: BasisType }) {
  const { t } = useTranslation();
  const { formatMoney, formatExactMoney } = useFormatters();
  const changePriceBasis = useChangePriceBasis(project);
  const { priceBasis, countryCode, category } = project;
  const { currency } = getMarket(countryCode);
  const unit = getUnitSymbol(project.unit);
  const savedType = priceBasis?.type ?? 'default';
  const [type, setType] = useState<BasisType>(initialType ?? savedType);
  const rateRule = getCustomRateRule(project);
  const rate = useNumberField(
    // A rate that was converted to another unit has more decimals than the field accepts.
    priceBasis?.type === 'customRate'
      ? Number(priceBasis.ratePerUnit.toFixed(rateRule.maxDecimals))
      : null,
    rateRule,
    t('priceBasis.rateEmpty'),
  );
  const hasLocalRate = findLocalRate(countryCode, category) !== undefined;
  const defaultSource = getPriceSource({ ...project, priceBasis: undefined }).type;
  const isDirty = type !== savedType || (type === 'customRate' && rate.isDirty);

  function describeMidpoint(basis: PriceBasis | undefined): string {
    const { mid } = calculateEstimate({ ...project, priceBasis: basis });
    return t('priceBasis.midpoint', { amount: formatMoney(mid, currency) });
  }

  function describeRate(ratePerUnit: number): string {
    const echo = t('priceBasis.rateEcho', { rate: formatExactMoney(ratePerUnit, currency), unit });
    return `${echo} · ${describeMidpoint({ type: 'customRate', ratePerUnit })}`;
  }

  function saveBasis() {
    if (!isDirty) return Promise.resolve();
    if (type !== 'customRate') return changePriceBasis(type === 'default' ? undefined : { type });
    const values = submitFields({ rate });
    return values && changePriceBasis({ type, ratePerUnit: values.rate });
  }

  return (
    <FormSheet title={t('priceBasis.title')} isDirty={rate.isDirty} onSubmit={saveBasis}>
      <GroupedCard role="radiogroup" aria-label={t('priceBasis.title')}>
        <ChoiceRow
          role="radio"
          title={t(`priceBasis.options.${defaultSource}`)}
          detail={describeMidpoint(undefined)}
          isChecked={type === 'default'}
          onPress={() => setType('default')}
        />
        {hasLocalRate && (
          <ChoiceRow
            role="radio"
            title={t('priceBasis.options.localPrices')}
            detail={describeMidpoint({ type: 'localPrices' })}
            isChecked={type === 'localPrices'}
            onPress={() => setType('localPrices')}
          />
        )}
        <ChoiceRow
          role="radio"
          title={t('priceBasis.options.customRate')}
          detail={t('priceBasis.customDetail')}
          isChecked={type === 'customRate'}
          onPress={() => setType('customRate')}
        />
      </GroupedCard>
      {type === 'customRate' && (
        <NumberField
          label={t('priceBasis.rateLabel', { unit })}
          suffix={currency}
          hint={rate.value === undefined ? undefined : describeRate(rate.value)}
          {...rate.inputProps}
        />
      )}
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { NewerDataNotice } from '@/components/result/NewerDataNotice';
import { Card, GroupedCard, SectionTitle } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Grid } from '@/components/ui/layout';
import { MoneyRow } from '@/components/ui/MoneyRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { estimateAmountWidth, Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { calculateAllowanceRate, calculateEstimate, RANGE_FACTORS } from '@/domain/estimate';
import { FINISHES } from '@/domain/types';
import { useFormatters } from '@/hooks/useApp';
import { getUnitSymbol } from '@/i18n/formatters';

import { ConversionNotice } from './ConversionNotice';
import { FactorRows } from './FactorRows';

function FinishComparison({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const cells = FINISHES.map((finish) => {
    const { mid, currency } = calculateEstimate({ ...project, finish });
    return { finish, amount: formatMoney(mid, currency) };
  });
  const amountWidth = Math.max(...cells.map(({ amount }) => estimateAmountWidth(amount, 'label')));

  return (
    <Grid gap="sm" maxColumnCount={3} minCellWidth={amountWidth + SPACING.md}>
      {cells.map(({ finish, amount }) => (
        <Card key={finish} accessible isSelected={finish === project.finish} style={styles.cell}>
          <Text variant="caption" tone="secondary">
            {t(`finishes.${finish}`)}
          </Text>
          <Text variant="label" isTabular>
            {amount}
          </Text>
          {finish === project.finish && (
            <Text variant="captionBold" tone="brand">
              {t('working.chosen')}
            </Text>
          )}
        </Card>
      ))}
    </Grid>
  );
}

export function WorkingScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatUnitCost } = useFormatters();
  const estimate = calculateEstimate(project);
  const { currency } = estimate;

  return (
    <Screen header={<Header title={t('working.title')} />}>
      <NewerDataNotice project={project} />
      <FactorRows project={project} />
      <SectionTitle>{t('working.derived')}</SectionTitle>
      <GroupedCard>
        <MoneyRow
          label={t('working.costPerUnit', { unit: getUnitSymbol(project.unit) })}
          value={formatUnitCost(estimate.mid / project.size, currency)}
        />
        {(['low', 'high'] as const).map((end) => (
          <MoneyRow
            key={end}
            label={t(`result.${end}`)}
            detail={t('working.shareOfMidpoint', { percent: formatPercent(RANGE_FACTORS[end]) })}
            value={formatMoney(estimate[end], currency)}
          />
        ))}
        {estimate.allowances > 0 && (
          <MoneyRow
            label={t('result.allowances')}
            detail={t('working.allowances', {
              percent: formatPercent(calculateAllowanceRate(project), 3),
            })}
            value={formatMoney(estimate.allowances, currency)}
          />
        )}
      </GroupedCard>
      <SectionTitle>{t('working.finishes')}</SectionTitle>
      {project.priceBasis?.type === 'customRate' ? (
        <Footnote>{t('working.customFinishes')}</Footnote>
      ) : (
        <FinishComparison project={project} />
      )}
      <ConversionNotice project={project} />
      <Footnote>{t('notLive')}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
});

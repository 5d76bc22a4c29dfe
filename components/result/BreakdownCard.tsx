import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PriceBasisSheet } from '@/components/pricing/PriceBasisSheet';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { TextButton } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, SpreadRow } from '@/components/ui/layout';
import { MoneyRow } from '@/components/ui/MoneyRow';
import { SPACING } from '@/constants/theme';
import { calculateAllowanceRate } from '@/domain/estimate';
import { getPriceSource } from '@/domain/priceSource';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useOpenSheet } from '@/hooks/useSheet';
import { getUnitSymbol } from '@/i18n/formatters';

export function BreakdownCard({ project }: ProjectProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const openSheet = useOpenSheet();
  const { formatPercent, formatUnitCost } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const { id, snapshot, size, unit } = project;
  const { type, year } = getPriceSource(project);
  const hasAllowances = snapshot.allowances > 0;

  return (
    <GroupedCard>
      {hasAllowances && (
        <MoneyRow
          label={t('result.works')}
          value={formatAmount(snapshot.mid - snapshot.allowances)}
        />
      )}
      {hasAllowances ? (
        <MoneyRow
          label={t('result.allowances')}
          detail={t('result.allowancesDetail', {
            percent: formatPercent(calculateAllowanceRate(project)),
          })}
          value={formatAmount(snapshot.allowances)}
        />
      ) : (
        <MoneyRow
          label={t('working.costPerUnit', { unit: getUnitSymbol(unit) })}
          value={formatUnitCost(snapshot.mid / size, snapshot.currency)}
        />
      )}
      <Column gap="xxs" style={styles.source}>
        <IconLine icon="information-circle-outline" variant="caption" tone="secondary">
          {t(`priceSources.${type}`, { year })}
        </IconLine>
        <SpreadRow>
          <TextButton
            label={t('working.title')}
            onPress={() => router.navigate({ pathname: '/project/[id]/working', params: { id } })}
          />
          <TextButton
            label={t('priceBasis.change')}
            onPress={() => openSheet(<PriceBasisSheet project={project} />)}
          />
        </SpreadRow>
      </Column>
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  source: { paddingTop: SPACING.md },
});

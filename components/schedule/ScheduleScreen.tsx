import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { GroupedCard } from '@/components/ui/Card';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Footnote } from '@/components/ui/Footnote';
import { Column } from '@/components/ui/layout';
import { AmountLine } from '@/components/ui/MoneyRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { calculateContingency } from '@/domain/estimate';
import { buildProjectSchedule, type ScheduleItem } from '@/domain/schedule';
import { COST_COMPONENTS } from '@/domain/types';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTheme } from '@/hooks/useTheme';

import { CostDonut } from './CostDonut';

interface ScheduleRowProps {
  item: ScheduleItem;
  formatAmount: (amount: number) => string;
}

function ScheduleRow({ item, formatAmount }: ScheduleRowProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View accessible testID="schedule-item" style={styles.row}>
      <View style={[styles.number, { backgroundColor: tones.brand.tint }]}>
        <Text variant="captionBold" tone="brand" maxFontSizeMultiplier={1.3}>
          {item.number}
        </Text>
      </View>
      <Column isFlexible gap="sm">
        <Column gap="xxs">
          <AmountLine label={item.title} labelVariant="label" value={formatAmount(item.total)} />
          <Text variant="caption" tone="secondary">
            {item.description}
          </Text>
        </Column>
        <FigureColumns
          figures={COST_COMPONENTS.map((component) => ({
            label: t(`schedule.columns.${component}`),
            value: formatAmount(item[component]),
          }))}
        />
      </Column>
    </View>
  );
}

export function ScheduleScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const { snapshot } = project;

  return (
    <Screen
      header={<Header title={t('features.schedule.title')} />}
      footer={
        <Column accessible gap="xs">
          <AmountLine
            label={t('schedule.total')}
            labelVariant="headline"
            value={formatAmount(snapshot.mid)}
            valueVariant="headline"
          />
          <AmountLine
            label={t('schedule.contingency', {
              percent: formatPercent(snapshot.contingencyPct / 100),
            })}
            value={formatAmount(calculateContingency(snapshot))}
            valueVariant="callout"
            tone="secondary"
          />
        </Column>
      }
    >
      <CostDonut project={project} />
      <GroupedCard initialRowCount={4}>
        {buildProjectSchedule(project).map((item) => (
          <ScheduleRow key={item.id} item={item} formatAmount={formatAmount} />
        ))}
      </GroupedCard>
      <Footnote>{t('schedule.note')}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: 14 },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { AmountLine } from '@/components/ui/MoneyRow';
import { RADIUS, SPACING } from '@/constants/theme';
import { sumValues } from '@/domain/money';
import { COST_COMPONENTS } from '@/domain/types';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTheme } from '@/hooks/useTheme';

const COMPONENT_TONES = { labour: 'brand', material: 'orange', prelims: 'teal' } as const;
const DIAMETER = 96;
const STROKE_WIDTH = 17;
const CENTER = DIAMETER / 2;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;
const LEGEND_WIDTH = 190;
const SLICE_GAP = 3;

export function CostDonut({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { tones } = useTheme();
  const { formatPercent } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const slices = COST_COMPONENTS.map((component) => ({
    label: t(`costComponents.${component}`),
    color: tones[COMPONENT_TONES[component]].solid,
    amount: project.snapshot[component],
    share: project.snapshot[component] / project.snapshot.mid,
  }));
  const description = slices
    .map(({ label, share }) => `${label} ${formatPercent(share, 0)}`)
    .join(', ');

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={description}>
        <Svg width={DIAMETER} height={DIAMETER}>
          {slices.map(({ label, color, share }, index) => {
            const start = sumValues(slices.slice(0, index).map((slice) => slice.share));
            return (
              <Circle
                key={label}
                cx={CENTER}
                cy={CENTER}
                r={ARC_RADIUS}
                fill="none"
                stroke={color}
                strokeWidth={STROKE_WIDTH}
                strokeDasharray={[Math.max(0, share * CIRCUMFERENCE - SLICE_GAP), CIRCUMFERENCE]}
                transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
              />
            );
          })}
        </Svg>
      </View>
      <Column gap="sm" style={[styles.legend, { flexBasis: LEGEND_WIDTH * fontScale }]}>
        {slices.map(({ label, color, amount }) => (
          <Row key={label} accessible gap="sm">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Column isFlexible>
              <AmountLine label={label} value={formatAmount(amount)} />
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.full },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { SpreadRow } from './layout';
import { Text, type TextProps } from './Text';

interface MoneyRowProps {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its figure. The figure moves to its own line when both do not fit. */
export function AmountLine({
  label,
  value,
  labelVariant = 'callout',
  valueVariant = 'label',
  tone,
}: Pick<MoneyRowProps, 'label' | 'value'> & {
  labelVariant?: TextProps['variant'];
  valueVariant?: TextProps['variant'];
  tone?: TextProps['tone'];
}) {
  return (
    <SpreadRow style={styles.line}>
      <Text variant={labelVariant} tone={tone} style={styles.label}>
        {label}
      </Text>
      <Text variant={valueVariant} tone={tone} isTabular style={styles.value}>
        {value}
      </Text>
    </SpreadRow>
  );
}

/** A row of a `GroupedCard`. */
export function MoneyRow({ label, detail, value, isTotal }: MoneyRowProps) {
  const variant = isTotal ? 'headline' : undefined;
  return (
    <View accessible style={styles.row}>
      <AmountLine label={label} value={value} labelVariant={variant} valueVariant={variant} />
      {detail && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: SPACING.xxs },
  line: { alignItems: 'baseline' },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  value: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text, type TextVariant } from './Text';

interface FigureColumnsProps {
  figures: { label: string; value: string }[];
  valueVariant?: TextVariant;
}

/** Up to three labelled figures side by side. A long one widens its column, or wraps. */
export function FigureColumns({ figures, valueVariant = 'caption' }: FigureColumnsProps) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.column}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant={valueVariant} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, columnGap: SPACING.md },
  column: { minWidth: '29%', maxWidth: '100%' },
});

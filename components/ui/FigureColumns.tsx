import { View } from 'react-native';

import { Grid } from './layout';
import { Text } from './Text';

/** The mean width of a character, for sizing the columns to their text. */
const CHARACTER_WIDTHS = { caption: 7.6, label: 9.2 };

interface FigureColumnsProps {
  figures: { label: string; value: string }[];
  valueVariant?: keyof typeof CHARACTER_WIDTHS;
}

/** Small labelled figures side by side, which wrap when they are long. */
export function FigureColumns({ figures, valueVariant = 'caption' }: FigureColumnsProps) {
  const longestLength = Math.max(...figures.map(({ value }) => value.length));
  return (
    <Grid
      gap="sm"
      maxColumnCount={figures.length}
      minCellWidth={longestLength * CHARACTER_WIDTHS[valueVariant]}
    >
      {figures.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant={valueVariant} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </Grid>
  );
}

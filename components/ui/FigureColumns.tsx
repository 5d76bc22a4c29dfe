import { View } from 'react-native';

import { Grid } from './layout';
import { Text } from './Text';

/** A caption-size character, for sizing the columns to their text. */
const CHARACTER_WIDTH = 7.6;

interface FigureColumnsProps {
  figures: { label: string; value: string }[];
}

/** Small labelled figures side by side, which wrap when they are long. */
export function FigureColumns({ figures }: FigureColumnsProps) {
  const longestLength = Math.max(...figures.map(({ value }) => value.length));
  return (
    <Grid gap="sm" maxColumnCount={figures.length} minCellWidth={longestLength * CHARACTER_WIDTH}>
      {figures.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="caption" isTabular>
            {value}
          </Text>
        </View>
      ))}
    </Grid>
  );
}

import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps) {
  return <View {...props} style={[isFlexible && styles.flexible, gapStyles[gap], style]} />;
}

export function Row({ gap = 'md', style, ...props }: StackProps) {
  return <Column {...props} gap={gap} style={[styles.row, style]} />;
}

/** Puts its children at opposite ends, and wraps when long amounts or large text need it. */
export function SpreadRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, styles.spread, style]} />;
}

interface GridProps extends ViewProps {
  /** The narrowest cell at the default text size. */
  minCellWidth: number;
  maxColumnCount?: number;
  gap?: keyof typeof SPACING;
  children: ReactNode;
}

/** Equal cells, in fewer columns as the text size grows. */
export function Grid(props: GridProps) {
  const { minCellWidth, maxColumnCount = 2, gap = 'md', children, ...viewProps } = props;
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexBasis: `${100 / (maxColumnCount + 1) + 1}%`,
    minWidth: Math.min(minCellWidth * fontScale, MAX_CELL_MIN_WIDTH),
  } as const;
  return (
    <View {...viewProps} style={[styles.grid, gapStyles[gap]]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, cellStyle]}>{child}</View>,
      )}
    </View>
  );
}

/** Fits inside a card on a 320 pt screen. */
const MAX_CELL_MIN_WIDTH = 216;

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Deferred } from './Deferred';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(isSelected?: boolean) {
  const { colors } = useTheme();
  return [
    styles.card,
    { backgroundColor: colors.card, borderColor: isSelected ? colors.brand : colors.line },
    // An inset shadow thickens the border without moving the content.
    isSelected && { boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  ];
}

export function Card({ isSelected, style, ...props }: ViewProps & { isSelected?: boolean }) {
  return <View {...props} style={[useCardStyle(isSelected), style]} />;
}

export function TouchableCard(props: TouchableProps & { isSelected?: boolean }) {
  const { isSelected, style, ...touchableProps } = props;
  const { tones } = useTheme();
  const selectedStyle = isSelected && { backgroundColor: tones.brand.tint };
  return <Touchable {...touchableProps} style={[useCardStyle(isSelected), selectedStyle, style]} />;
}

interface GroupedCardProps extends ViewProps {
  /** For a long card: the rows after this many are rendered after the first frame. */
  initialRowCount?: number;
}

/** A card of rows with a line between them. */
export function GroupedCard({ initialRowCount = Infinity, children, ...props }: GroupedCardProps) {
  const { colors } = useTheme();
  const lineStyle = { borderTopWidth: 1, borderTopColor: colors.line };
  return (
    <Card {...props} style={styles.grouped}>
      {Children.map(Children.toArray(children), (child, index) => {
        const row = <View style={index > 0 && lineStyle}>{child}</View>;
        return index < initialRowCount ? row : <Deferred>{row}</Deferred>;
      })}
    </Card>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.line }]} />;
}

export function SectionTitle({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" variant="headline" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
  grouped: { paddingVertical: SPACING.xxs, gap: 0 },
  divider: { height: 1 },
  sectionTitle: { marginTop: SPACING.md, marginHorizontal: SPACING.xs },
});

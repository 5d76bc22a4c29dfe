import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import type { ComparedQuote } from '@/domain/quotes';
import { useTheme } from '@/hooks/useTheme';

export const MARKER_SIZE = 28;

export function QuoteMarker({ row }: { row: ComparedQuote }) {
  const { colors } = useTheme();
  const backgroundColor = row.isOutlier ? colors.danger : colors.brand;
  return (
    <View style={[styles.marker, { backgroundColor, borderColor: colors.card }]}>
      <Text variant="captionBold" allowFontScaling={false} style={{ color: colors.onAccent }}>
        {row.marker}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
});

import { StyleSheet, View } from 'react-native';

import { NumberField, type TextFieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { SPACING, TEXT_STYLES } from '@/constants/theme';

const PLACEHOLDER = '0';

/** A large, centred number with its unit directly after it. */
export function SizeField({ unitSymbol, ...props }: TextFieldProps & { unitSymbol: string }) {
  return (
    <NumberField
      {...props}
      isLabelHidden
      placeholder={PLACEHOLDER}
      maxFontSizeMultiplier={1.2}
      style={styles.input}
    >
      {/* An invisible copy of the number moves the unit to where the typed text ends. */}
      <View aria-hidden style={styles.overlay}>
        <View style={styles.baseline}>
          <View style={styles.side} />
          <Text variant="display" numberOfLines={1} style={styles.copy}>
            {props.value || PLACEHOLDER}
          </Text>
          <View style={styles.side}>
            <Text
              variant="heading"
              tone="secondary"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}
            >
              {unitSymbol}
            </Text>
          </View>
        </View>
      </View>
    </NumberField>
  );
}

const UNIT_WIDTH = 48;
const { fontFamily, fontSize, letterSpacing } = TEXT_STYLES.display;

const styles = StyleSheet.create({
  input: {
    minHeight: 92,
    paddingHorizontal: UNIT_WIDTH,
    textAlign: 'center',
    fontFamily,
    fontSize,
    letterSpacing,
  },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  baseline: { flexDirection: 'row', alignItems: 'baseline' },
  side: { flex: 1, minWidth: UNIT_WIDTH },
  copy: { flexShrink: 1, opacity: 0 },
  unit: { marginLeft: SPACING.sm },
});

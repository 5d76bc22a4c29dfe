import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, getOptionLabel, value, onChange } = props;
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.card, borderColor: colors.outline };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => {
            playSelectionHaptic();
            if (option !== value) onChange(option);
          }}
          style={[styles.segment, option === value && selectedStyle]}
        >
          <Text
            variant="captionBold"
            tone={option === value ? undefined : 'secondary'}
            isCentered
            maxFontSizeMultiplier={1.5}
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xxs, borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md - SPACING.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});

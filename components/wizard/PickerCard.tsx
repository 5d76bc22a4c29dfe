import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import type { Drawing } from '@/components/illustrations/drawings';
import { Illustration } from '@/components/illustrations/Illustration';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/Field';
import { Column, SpreadRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { FONTS, RADIUS, SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

interface PickerCardProps<Value extends string> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /** These three describe `value`. */
  drawing: Drawing;
  description: string;
  effect: string;
}

export function PickerCard<Value extends string>(props: PickerCardProps<Value>) {
  const { label, options, getOptionLabel, value, onChange, drawing, description, effect } = props;
  const { colors, tones } = useTheme();
  return (
    <Card>
      <FieldFrame label={label}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(option) => {
            playSelectionHaptic();
            onChange(option);
          }}
          dropdownIconColor={colors.secondary}
          itemStyle={[styles.wheel, { color: colors.text }]}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.card }]}
        >
          {options.map((option) => (
            <Picker.Item key={option} value={option} label={getOptionLabel(option)} />
          ))}
        </Picker>
      </FieldFrame>
      <View style={[styles.panel, { backgroundColor: tones.brand.tint }]}>
        <Illustration
          drawing={drawing}
          color={tones.brand.text}
          canvasWidth={160}
          height={92}
          strokeWidth={1.6}
        />
      </View>
      <Column gap="xs" aria-live="polite">
        <SpreadRow>
          <Text variant="heading">{getOptionLabel(value)}</Text>
          <Badge label={effect} />
        </SpreadRow>
        <Text tone="secondary">{description}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: SPACING.lg, borderRadius: RADIUS.md },
  picker: {
    flex: 1,
    minHeight: SIZES.control - 2,
    marginHorizontal: Platform.select({ android: SPACING.sm, default: SPACING.md }),
    borderWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  wheel: { height: 132, fontSize: 19 },
});

import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface IconLineProps extends TextProps {
  icon: IconName;
  iconTone?: Tone;
}

/** Text with an icon beside its first line, such as an item of a checklist. */
export function IconLine({ icon, iconTone, style, ...textProps }: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon isInline name={icon} tone={iconTone} size={textProps.variant === 'caption' ? 16 : 19} />
      <Text {...textProps} style={[styles.text, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flexShrink: 1 },
});

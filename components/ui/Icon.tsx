import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Grows with the text that it stands beside. */
  isInline?: boolean;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone, color, isInline }: IconProps) {
  const { colors, tones } = useTheme();
  const toneColor = tone ? tones[tone].text : colors.secondary;
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor}
      allowFontScaling={isInline === true}
      maxFontSizeMultiplier={1.7}
    />
  );
}

export function IconTile({ name, tone, size = 36 }: { name: IconName; tone: Tone; size?: number }) {
  const { tones } = useTheme();
  const borderRadius = Math.max(RADIUS.sm, size * 0.28);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={name} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

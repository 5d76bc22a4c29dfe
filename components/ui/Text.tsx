import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextVariant = keyof typeof TEXT_STYLES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone | 'secondary';
  /** Gives digits one width, so that amounts align. */
  isTabular?: boolean;
  isCentered?: boolean;
}

/** Large styles scale less, as they do in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({
  variant = 'callout',
  tone,
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors, tones } = useTheme();
  const color = tone === 'secondary' ? colors.secondary : tone ? tones[tone].text : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

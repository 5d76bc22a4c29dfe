import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { DIGIT_WIDTH_EM, TEXT_STYLES, THEMES, type Tone } from '@/constants/theme';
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
const LONG_WORD_PATTERN = /[^ ]{14,}/;
/** The width that an amount has in an indented row of a card. */
const MAX_WORD_WIDTH = 240;

/** For laying out around an amount before it is measured. */
export function estimateAmountWidth(amount: string, variant: TextVariant): number {
  return amount.length * DIGIT_WIDTH_EM * TEXT_STYLES[variant].fontSize;
}

/** Text with a very long amount scales only as far as keeps the amount on one line. */
function getMaxFontScale(variant: TextVariant, children: ReactNode): number {
  const maxFontScale = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
  const text = Array.isArray(children) ? children.join('') : children;
  const longWord = typeof text === 'string' && LONG_WORD_PATTERN.exec(text)?.[0];
  if (!longWord) return maxFontScale;
  const wordWidth = estimateAmountWidth(longWord, variant);
  return Math.max(1, Math.min(maxFontScale, MAX_WORD_WIDTH / wordWidth));
}

export function Text({
  variant = 'callout',
  tone,
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { scheme } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant, props.children)}
      {...props}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        COLOR_STYLES[scheme][tone ?? 'primary'],
        style,
      ]}
    />
  );
}

function createColorStyles({ colors, tones }: typeof THEMES.light): Record<string, TextStyle> {
  return StyleSheet.create({
    ...Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, { color: text }])),
    primary: { color: colors.text },
    secondary: { color: colors.secondary },
  });
}

const COLOR_STYLES = {
  light: createColorStyles(THEMES.light),
  dark: createColorStyles(THEMES.dark),
};

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

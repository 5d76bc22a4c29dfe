import { BRAND_COLORS, THEMES } from '@/constants/theme';

const { colors, tones } = THEMES.light;

/** A report is paper, so it keeps these colours in dark mode too. */
export const COLORS = {
  text: colors.text,
  secondary: colors.secondary,
  line: colors.line,
  strongLine: colors.outline,
  tint: colors.background,
  brand: tones.brand.text,
  bar: BRAND_COLORS.sky,
  warning: tones.amber.text,
  warningTint: tones.amber.tint,
  danger: tones.red.text,
};

export const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Below this width the in-app preview stacks what a page sets side by side. */
export const NARROW_SCREEN = '@media screen and (max-width: 739px)';

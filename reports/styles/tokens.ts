/** A report is paper, so it keeps these colours in dark mode too. */
export const COLORS = {
  text: '#14202E',
  secondary: '#5B6878',
  line: '#DFE5EC',
  strongLine: '#8793A1',
  tint: '#F0F4F9',
  brand: '#24578A',
  bar: '#8EBDEA',
  warning: '#7A4B00',
  warningTint: '#FDF3DC',
  danger: '#A32018',
};

export const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Below this width the in-app preview stacks what a page sets side by side. */
export const NARROW_SCREEN = '@media screen and (max-width: 739px)';

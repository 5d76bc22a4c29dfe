export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F5F7FA',
  card: '#FFFFFF',
  fill: '#EAEFF5',
  text: '#14202E',
  secondary: '#5B6878',
  inverse: '#FFFFFF',
  line: '#DFE5EC',
  /** Outlines that identify a control, at 3:1 against the card. */
  outline: '#8793A3',
  brand: '#2F6DAA',
  danger: '#C5342A',
  onAccent: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0B0F14',
  card: '#141A21',
  fill: '#1F2731',
  text: '#E9EEF4',
  secondary: '#9AA6B5',
  inverse: '#0B0F14',
  line: '#28303B',
  outline: '#606C7B',
  brand: '#3576B5',
  danger: '#C5342A',
  onAccent: '#FFFFFF',
};

/** `text` has AA contrast on `tint` and on every surface; `solid` fills charts. */
const LIGHT_TONES = {
  brand: { text: '#24578A', tint: '#E6F0FA', solid: '#2F6DAA' },
  orange: { text: '#B04A0B', tint: '#FFF1E6', solid: '#E8661A' },
  teal: { text: '#0A736E', tint: '#E5F6F5', solid: '#0E9A92' },
  green: { text: '#0B7350', tint: '#E8F7F0', solid: '#12A06B' },
  purple: { text: '#6D3FD0', tint: '#F2EDFD', solid: '#7C4DDB' },
  red: { text: '#B4271D', tint: '#FDECEB', solid: '#E0453A' },
  amber: { text: '#8F5404', tint: '#FFF6E3', solid: '#C27E05' },
  pink: { text: '#B8266E', tint: '#FCEBF3', solid: '#D63384' },
  neutral: { text: '#4C5969', tint: '#EAEFF5', solid: '#8793A3' },
};

const DARK_TONES: typeof LIGHT_TONES = {
  brand: { text: '#8EBDEA', tint: '#15263A', solid: '#5B9BD8' },
  orange: { text: '#F5A266', tint: '#2D1E12', solid: '#F08A45' },
  teal: { text: '#5CD3C8', tint: '#0F2826', solid: '#2DBDB2' },
  green: { text: '#5AD6A2', tint: '#0F2A20', solid: '#2FBF85' },
  purple: { text: '#B79CF7', tint: '#221B36', solid: '#9F7AEA' },
  red: { text: '#F69A93', tint: '#2E1615', solid: '#F0665C' },
  amber: { text: '#F5C566', tint: '#2D2410', solid: '#F0B13A' },
  pink: { text: '#F28CBE', tint: '#2E1623', solid: '#E86AA6' },
  neutral: { text: '#B1BCC9', tint: '#1F2731', solid: '#606C7B' },
};

export type Tone = keyof typeof LIGHT_TONES;

export const THEMES = {
  light: { scheme: 'light' as ColorScheme, colors: LIGHT_COLORS, tones: LIGHT_TONES },
  dark: { scheme: 'dark' as ColorScheme, colors: DARK_COLORS, tones: DARK_TONES },
};

/** The brand's own colours, which are the same in both schemes. */
export const BRAND_COLORS = {
  ink: '#14202E',
  navy: '#24578A',
  sky: '#8EBDEA',
  amber: '#E8B04B',
  paleAmber: '#F5C566',
  mist: '#D5E2F0',
  white: '#FFFFFF',
};

export const CATEGORY_TONES = {
  kitchen: 'orange',
  bathroom: 'teal',
  extension: 'brand',
  newBuild: 'green',
  loftConversion: 'purple',
  roofing: 'red',
  flooring: 'amber',
  decorating: 'pink',
} as const satisfies Record<string, Tone>;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  captionBold: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
};

/** A generous mean width of Inter's digits, separators and currency letters. */
export const DIGIT_WIDTH_EM = 0.62;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 10, md: 14, lg: 16, card: 20, sheet: 24, full: 999 };
export const SIZES = { touchTarget: 44, control: 52, maxContentWidth: 680 };
export const MOTION_DURATION_MS = 220;

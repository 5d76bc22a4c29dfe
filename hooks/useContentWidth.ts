import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

/** The width of a screen's content column, inside its gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZES.maxContentWidth) - 2 * SPACING.lg;
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CATEGORY_DRAWINGS } from '@/components/illustrations/drawings';
import { Illustration } from '@/components/illustrations/Illustration';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { estimateAmountWidth, Text, type TextProps } from '@/components/ui/Text';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { Category } from '@/domain/types';
import { useContentWidth } from '@/hooks/useContentWidth';

export const HERO_PADDING = 20;
const DRAWING_SIZE = 92;

export function HeroText({ isMuted, style, ...props }: TextProps & { isMuted?: boolean }) {
  return <Text {...props} style={[isMuted ? styles.muted : styles.strong, style]} />;
}

interface HeroCardProps {
  label: string;
  amount: string;
  caption: string;
  category: Category;
  children?: ReactNode;
}

/** The dark card that opens a screen with its one most important amount. */
export function HeroCard({ label, amount, caption, category, children }: HeroCardProps) {
  const innerWidth = useContentWidth() - 2 * HERO_PADDING;
  const { fontScale } = useWindowDimensions();
  const hasSpaceForDrawing =
    estimateAmountWidth(amount, 'display') * fontScale + DRAWING_SIZE - SPACING.sm <= innerWidth;

  return (
    <LinearGradient
      colors={[BRAND_COLORS.ink, BRAND_COLORS.navy]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {hasSpaceForDrawing && (
        <View style={styles.drawing}>
          <Illustration
            drawing={CATEGORY_DRAWINGS[category]}
            color={BRAND_COLORS.white}
            height={DRAWING_SIZE}
          />
        </View>
      )}
      <View accessible>
        <Text variant="captionBold" style={styles.label}>
          {label}
        </Text>
        <FittedAmount availableWidth={innerWidth} style={styles.strong}>
          {amount}
        </FittedAmount>
        <HeroText isMuted variant="caption" style={hasSpaceForDrawing && styles.besideDrawing}>
          {caption}
        </HeroText>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: HERO_PADDING, gap: SPACING.lg, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  drawing: { position: 'absolute', top: SPACING.lg, right: SPACING.md, opacity: 0.3 },
  besideDrawing: { marginRight: DRAWING_SIZE - SPACING.sm },
  label: { color: BRAND_COLORS.paleAmber, letterSpacing: 0.6, textTransform: 'uppercase' },
  strong: { color: BRAND_COLORS.white },
  muted: { color: BRAND_COLORS.mist },
});

import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SwipeToDeleteProps {
  /** Asks for the confirmation; the row closes again meanwhile. */
  onDelete: () => void;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onSwipingChange, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeableRef}
      testID="swipe-row"
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
          <Icon name="trash" size={22} color={colors.onAccent} />
          <Text
            variant="captionBold"
            maxFontSizeMultiplier={1.3}
            style={{ color: colors.onAccent }}
          >
            {t('actions.delete')}
          </Text>
        </View>
      )}
    >
      {/* Opaque, so that the action does not show through a pressed card. */}
      <View style={[styles.surface, { backgroundColor: colors.background }]}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.card },
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useApp';
import { useCurrentSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Row } from './layout';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const HANDLE_HEIGHT = 20;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  title: string;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Replaces closing by the close button and Android's back, and turns off the gestures. */
  onRequestClose?: () => void;
  children: ReactNode;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={[styles.grabber, { backgroundColor: useTheme().colors.line }]} />
    </View>
  );
}

/** The frame of every sheet. Pass it to `useOpenSheet`, inside the component that fills it. */
export function Sheet({ title, footer, onRequestClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const { closeSheet, isClosing, isTopmost, availableHeight } = useCurrentSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<ComponentRef<typeof View>>(null);
  const requestClose = onRequestClose ?? closeSheet;
  const maxHeight = availableHeight - insets.top - SPACING.md - HANDLE_HEIGHT;

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, requestClose]);

  function focusTitle() {
    if (titleRef.current) screenReader.moveFocus(titleRef.current);
  }

  const canDismissByGesture = onRequestClose === undefined;
  const renderBackdrop = (backdropProps: BottomSheetBackdropProps) => (
    <View aria-hidden style={StyleSheet.absoluteFill} onTouchEnd={onRequestClose}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior={canDismissByGesture ? 'close' : 'none'}
      />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      // Fabric would otherwise flatten this view and drop its escape gesture.
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        // The default makes the sheet one element and hides its content from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={canDismissByGesture}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={closeSheet}
        onChange={(index) => index === 0 && focusTitle()}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.card,
            marginHorizontal: Math.max(0, (windowWidth - SIZES.maxContentWidth) / 2),
          },
        ]}
      >
        <BottomSheetView style={{ maxHeight, paddingBottom: insets.bottom + SPACING.md }}>
          <Row style={styles.header}>
            <View ref={titleRef} accessible role="heading" style={styles.title}>
              <Text variant="heading" numberOfLines={3}>
                {title}
              </Text>
            </View>
            <IconButton isFilled icon="close" label={t('actions.close')} onPress={requestClose} />
          </Row>
          <ScrollArea
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollArea>
          {footer && <View style={styles.footer}>{footer}</View>}
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 40, height: 5, borderRadius: RADIUS.full },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
});

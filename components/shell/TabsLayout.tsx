import { LinearGradient } from 'expo-linear-gradient';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenFeature } from '@/components/access/useOpenFeature';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

const BAR_HEIGHT = 66;
const CENTER_BUTTON_SIZE = 56;
const CENTER_BUTTON_RISE = 20;
const TAB_ICONS = { index: 'home', settings: 'settings' } as const;

/** The space that a tab's content leaves for the bar, above the safe area. */
export const TAB_BAR_OFFSET = BAR_HEIGHT + CENTER_BUTTON_RISE;

function TabLabel(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1.15} {...props} style={styles.label} />;
}

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openFeature = useOpenFeature();
  if (useIsKeyboardVisible()) return null;

  function renderTab(name: keyof typeof TAB_ICONS) {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    return (
      <View role="tablist" style={styles.slot}>
        <Touchable
          role="tab"
          aria-label={t(`shell.tabs.${name}`)}
          aria-selected={isSelected}
          onPress={() => {
            playSelectionHaptic();
            if (route) navigateToTab(route.key);
          }}
          style={styles.item}
        >
          <View style={[styles.iconTile, isSelected && { backgroundColor: colors.text }]}>
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              color={isSelected ? colors.inverse : colors.secondary}
            />
          </View>
          <TabLabel
            variant={isSelected ? 'captionBold' : 'caption'}
            tone={isSelected ? undefined : 'secondary'}
          >
            {t(`shell.tabs.${name}`)}
          </TabLabel>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      {/* The row is as tall as the raised button, since Android ignores touches outside a parent. */}
      <View style={styles.row}>
        <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.line }]} />
        {renderTab('index')}
        <Touchable
          aria-label={t('home.newEstimate')}
          onPress={() => openFeature('newProject')}
          style={[styles.slot, styles.item, styles.centerItem]}
        >
          <View
            style={[
              styles.centerButton,
              { backgroundColor: colors.text, borderColor: colors.background },
            ]}
          >
            <Icon name="add" size={28} color={colors.inverse} />
          </View>
          <TabLabel variant="caption" tone="secondary">
            {t('home.newEstimate')}
          </TabLabel>
        </Touchable>
        {renderTab('settings')}
      </View>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    boxShadow: `0 10px 26px ${BRAND_COLORS.ink}24`,
  },
  slot: { flex: 1 },
  item: {
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
  centerItem: { height: TAB_BAR_OFFSET },
  iconTile: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 4,
  },
  label: { fontSize: 12 },
});

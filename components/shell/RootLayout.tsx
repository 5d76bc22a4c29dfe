import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useStore } from 'zustand';

import { SheetHost } from '@/components/ui/SheetHost';
import { useServices, useStores } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { startEntitlementMonitor } from '@/stores/entitlementMonitor';

import { AppStack } from './AppStack';
import { LoadFailureScreen } from './errorScreens';

/** Clears a footer's button and the tab bar. */
const TOAST_OFFSET = 104;
const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

function useEntitlementMonitor(isHydrated: boolean) {
  const { entitlementStore } = useStores();
  const { billing } = useServices();
  useEffect(() => {
    if (isHydrated) return startEntitlementMonitor(entitlementStore, billing);
  }, [isHydrated, entitlementStore, billing]);
}

export function RootLayout() {
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const status = useStore(useStores().hydrationStore, (state) => state.status);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';
  useEntitlementMonitor(status === 'ready');

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      {isReady && (
        <ThemeProvider value={navigationTheme}>
          {/* Edge-to-edge Android does not resize the window, so both platforms pad here, once for
              screens and sheets alike. The offset hides their safe-area padding under the keyboard. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.fill}
          >
            <View style={styles.fill}>
              <SheetHost>{status === 'ready' ? <AppStack /> : <LoadFailureScreen />}</SheetHost>
              <Toaster
                position="bottom-center"
                offset={insets.bottom + TOAST_OFFSET}
                visibleToasts={2}
                fullWindowOverlay={false}
              />
            </View>
          </KeyboardAvoidingView>
        </ThemeProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

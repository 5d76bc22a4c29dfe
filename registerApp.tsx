import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProvider } from '@/contexts/AppProvider';
import type { PlatformComponents } from '@/contexts/platformComponents';
import type { Services } from '@/services/types';
import { createStores, type Stores } from '@/stores/createStores';

interface AppOptions {
  services: Services;
  components: PlatformComponents;
  /** Rendered above the router, with access to the stores. */
  Overlay?: ComponentType;
}

export function registerApp({ services, components, Overlay }: AppOptions): Stores {
  // The root layout hides the splash screen once the fonts and the stored records are loaded.
  void SplashScreen.preventAutoHideAsync();
  const stores = createStores(services);

  registerRootComponent(function App() {
    return (
      <AppProvider services={services} components={components} stores={stores}>
        <ExpoRoot context={require.context('./app')} />
        {Overlay && <Overlay />}
      </AppProvider>
    );
  });
  return stores;
}

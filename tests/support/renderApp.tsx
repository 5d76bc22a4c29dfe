import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { NATIVE_COMPONENTS } from '@/components/platform/nativeComponents';
import { AppProvider } from '@/contexts/AppProvider';
import type { PlatformComponents } from '@/contexts/platformComponents';
import { createStores } from '@/stores/createStores';

import { createFakeServices, type FakeServices, type FakeServicesOptions } from './fakeServices';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/tests/doubles/dateTimePicker'),
);

// Toasts are module state, so they would outlive the app that showed them.
afterEach(() => act(() => void toast.dismiss()));

interface LaunchOptions {
  /** The deep link that launches the app. */
  url?: string;
  components?: Partial<PlatformComponents>;
}

/** Launches the routes of `app/` on `services`, with fake timers. */
export async function renderAppWithServices(
  services: FakeServices,
  { url, components }: LaunchOptions = {},
) {
  const stores = createStores(services);
  const { getPathname } = await renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProvider
        services={services}
        components={{ ...NATIVE_COMPONENTS, ...components }}
        stores={stores}
      >
        {children}
      </AppProvider>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));

  return {
    services,
    getPathname,
    /** Reads the projects from storage, so a change that is only on screen does not count. */
    readSavedProjects: () =>
      [...services.storage.entries]
        .filter(([key]) => key.startsWith('quoin/project/'))
        .map(([, text]) => JSON.parse(text).data),
  };
}

export function renderApp(options: FakeServicesOptions & LaunchOptions = {}) {
  return renderAppWithServices(createFakeServices(options), options);
}

/** Closes the running app and launches it again on the same storage. */
export async function restartApp(services: FakeServices, options?: LaunchOptions) {
  await cleanup();
  return renderAppWithServices(services, options);
}

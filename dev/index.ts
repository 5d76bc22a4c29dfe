import '@expo/metro-runtime';

import { createElement } from 'react';
import { Platform } from 'react-native';

import { NATIVE_COMPONENTS } from '@/components/platform/nativeComponents';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

import { allowTouchScrolling } from './browser/allowTouchScrolling';
import { BROWSER_COMPONENTS } from './browser/browserComponents';
import { createBrowserServices } from './browser/browserServices';
import { DevPanel } from './DevPanel';
import { createFakeBilling } from './fakeBilling';

const isBrowser = Platform.OS === 'web';
const billing = createFakeBilling();
if (isBrowser) allowTouchScrolling();

const { hydrationStore, entitlementStore } = registerApp({
  services: { ...(isBrowser ? createBrowserServices() : createDeviceServices()), billing },
  components: isBrowser ? BROWSER_COMPONENTS : NATIVE_COMPONENTS,
  Overlay: () => createElement(DevPanel, { billing }),
});

// The fake forgets on reload, so it starts from the cached entitlement.
hydrationStore.subscribe(({ status }) => {
  if (status === 'ready') billing.setEntitlement(entitlementStore.getState().entitlement);
});

import { NATIVE_COMPONENTS } from '@/components/platform/nativeComponents';
import { createDeviceServices } from '@/services/deviceServices';
import { createIapBilling } from '@/services/iapBilling';

import { registerApp } from './registerApp';

registerApp({
  services: { ...createDeviceServices(), billing: createIapBilling() },
  components: NATIVE_COMPONENTS,
});

import { getLocales } from 'expo-localization';

import type { DeviceLocale } from './types';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
  return { languageTag, regionCode, decimalSeparator: decimalSeparator ?? '.' };
}

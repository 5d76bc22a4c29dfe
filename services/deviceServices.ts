import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo } from 'react-native';

import { backupFiles } from './backupFiles';
import { getDeviceLocale } from './deviceLocale';
import { imageLibrary } from './imageLibrary';
import { logoFiles } from './logoFiles';
import { pdfExporter } from './pdfExporter';
import type { Services } from './types';

export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    storage: AsyncStorage,
    locale: getDeviceLocale(),
    pdfExporter,
    imageLibrary,
    logoFiles,
    backupFiles,
    screenReader: { moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') },
  };
}

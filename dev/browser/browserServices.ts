import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceLocale } from '@/services/deviceLocale';
import type { Services } from '@/services/types';

import { browserBackupFiles } from './browserBackupFiles';
import { browserImageLibrary } from './browserImageLibrary';
import { browserLogoFiles } from './browserLogoFiles';
import { browserPdfExporter } from './browserPdfExporter';
import { browserScreenReader } from './browserScreenReader';

/** Phones load these modules too, so none of them may use the DOM at import time. */
export function createBrowserServices(): Omit<Services, 'billing'> {
  return {
    storage: AsyncStorage,
    locale: getDeviceLocale(),
    pdfExporter: browserPdfExporter,
    imageLibrary: browserImageLibrary,
    logoFiles: browserLogoFiles,
    backupFiles: browserBackupFiles,
    screenReader: browserScreenReader,
  };
}

import { createInstance, type i18n } from 'i18next';

import { enGB } from './en-GB';
import { enUS } from './en-US';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enGB };
  }
}

export function createI18n(regionCode: string | null): i18n {
  const instance = createInstance();
  void instance.init({
    lng: regionCode === 'US' ? 'en-US' : 'en-GB',
    fallbackLng: 'en-GB',
    resources: { 'en-GB': { translation: enGB }, 'en-US': { translation: enUS } },
    initAsync: false,
    // React and the report templates each escape once.
    interpolation: { escapeValue: false },
  });
  return instance;
}

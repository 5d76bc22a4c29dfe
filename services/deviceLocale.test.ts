import { getLocales, type Locale } from 'expo-localization';

import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const GERMAN = { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' } as Locale;
const ENGLISH = { languageTag: 'en', regionCode: null, decimalSeparator: null } as Locale;

test('returns the most preferred locale', () => {
  jest.mocked(getLocales).mockReturnValue([GERMAN, ENGLISH]);

  expect(getDeviceLocale()).toEqual(GERMAN);
});

test('uses a full stop when the device reports no decimal separator', () => {
  jest.mocked(getLocales).mockReturnValue([ENGLISH]);

  expect(getDeviceLocale().decimalSeparator).toBe('.');
});

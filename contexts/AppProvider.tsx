import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

import { AppContext, type AppDependencies } from './appContext';
import { ThemeContext } from './themeContext';

type AppProviderProps = Omit<AppDependencies, 'formatters'> & { children: ReactNode };

export function AppProvider({ children, ...dependencies }: AppProviderProps) {
  const { locale } = dependencies.services;
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const [i18n] = useState(() => createI18n(locale.regionCode));
  const [value] = useState(() => ({ ...dependencies, formatters: createFormatters(locale) }));

  return (
    <AppContext value={value}>
      <ThemeContext value={theme}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ThemeContext>
    </AppContext>
  );
}

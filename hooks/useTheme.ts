import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';

export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

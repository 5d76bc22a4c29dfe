import { use } from 'react';

import { ThemeContext } from '@/contexts/themeContext';

export function useTheme() {
  return use(ThemeContext);
}

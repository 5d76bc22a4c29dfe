import { createContext } from 'react';

import { THEMES } from '@/constants/theme';

export const ThemeContext = createContext(THEMES.light);

import { createContext, useContext } from 'react';

import { COLORS_BY_THEME, type ThemeColors, type ThemeName } from '../theme/tokens';

export const ThemeContext = createContext<ThemeName>('light');

export function useTheme(): { themeName: ThemeName; colors: ThemeColors } {
  const themeName = useContext(ThemeContext);
  return { themeName, colors: COLORS_BY_THEME[themeName] };
}

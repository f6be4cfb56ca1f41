import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { ThemeScope } from '../components/ui/ThemeScope';
import { runInBackground } from '../services/backgroundTask';
import { COLORS_BY_THEME } from '../theme/tokens';

import { useAppServices } from './ServicesContext';
import { ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useAppServices();
  const preference = useStore(services.preferences.store, (state) => state.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    // The share sheet, text menus and scroll indicators follow the native color scheme.
    colorScheme.set(preference);
  }, [preference]);

  useEffect(() => {
    // The native root view shows during screen transitions and behind the keyboard.
    const { background } = COLORS_BY_THEME[themeName];
    runInBackground(services, 'theme.setRootBackground', setBackgroundColorAsync(background));
  }, [services, themeName]);

  return (
    <ThemeContext value={themeName}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}

import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

/** Defines the colour variables that class names resolve against, for the app or for a modal. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(
      ([name, color]) => [`--color-${name}`, color] as const,
    );
    return vars(Object.fromEntries(entries));
  }, [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

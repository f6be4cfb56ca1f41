import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { UserProvider } from '../contexts/UserProvider';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

import { SignedInNavigator } from './SignedInNavigator';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const userServices = useStore(useAppServices().account.store, (state) => state.userServices);
  const { colors, themeName } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, themeName],
  );

  return (
    <NavigationContainer key={userServices?.context.uid} theme={theme} onReady={onReady}>
      {userServices ? (
        <UserProvider services={userServices}>
          <SignedInNavigator />
        </UserProvider>
      ) : (
        <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ui/toast';
import { AppServicesContext } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeProvider';
import { useStartedServices } from './hooks/useStartedServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Adapters } from './ports/Adapters';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { FONT_SOURCES } from './theme/fontSources';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  function handleError(error: unknown): void {
    adapters.crashReporter.reportError(error, 'render');
    hideSplashScreen();
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
            <AppContent adapters={adapters} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The splash screen stays until the first screen is ready in the user's theme. */
function AppContent({ adapters }: { adapters: Adapters }): ReactElement | null {
  const services = useStartedServices(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!services || (!areFontsLoaded && !fontError)) return null;

  return (
    <AppServicesContext value={services}>
      <ThemeProvider>
        <RootNavigator onReady={hideSplashScreen} />
        <ToastHost />
      </ThemeProvider>
    </AppServicesContext>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/ui/Button';
import { MessageCard } from '../components/ui/MessageCard';
import { Notice } from '../components/ui/Notice';
import { ThemeScope } from '../components/ui/ThemeScope';
import { ThemeContext } from '../contexts/ThemeContext';
import { getText } from '../locales';
import { SCREEN_MARGIN } from '../theme/tokens';

/** Renders outside the services and the navigator, so it follows the system's theme. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const insets = useSafeAreaInsets();
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themeName}>
      <ThemeScope>
        <StatusBar style="auto" />
        <View
          className="flex-1 bg-background"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <ScrollView
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'center',
              gap: 12,
              padding: SCREEN_MARGIN,
            }}
          >
            <MessageCard
              icon="life-buoy"
              title={getText('account.recovery.title')}
              message={getText('account.recovery.message')}
            >
              <Button label={getText('account.recovery.restart')} onPress={resetErrorBoundary} />
            </MessageCard>
            <Notice
              tone="warning"
              icon="zap"
              title={getText('account.recovery.deviceTitle')}
              message={getText('account.recovery.deviceMessage')}
            />
          </ScrollView>
        </View>
      </ThemeScope>
    </ThemeContext>
  );
}

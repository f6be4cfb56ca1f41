import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyStatusBar } from '../components/ui/SkyStatusBar';
import { CompletedDeletionNotice } from '../components/welcome/CompletedDeletionNotice';
import { PrescriptionNotice } from '../components/welcome/PrescriptionNotice';
import { SignInCard } from '../components/welcome/SignInCard';
import { WelcomeHero } from '../components/welcome/WelcomeHero';
import { useLandscape } from '../hooks/useLandscape';
import { SCREEN_MARGIN } from '../theme/tokens';

/** Room under the focused email field for the password field and the submit button. */
const FOCUSED_FIELD_CLEARANCE = 180;

export function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const landscape = useLandscape();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
      >
        <WelcomeHero />
        <View className="gap-3 px-4">
          <CompletedDeletionNotice />
          <SignInCard />
          <PrescriptionNotice />
        </View>
      </KeyboardAwareScrollView>
      <SkyStatusBar landscapeName={landscape.name} />
    </View>
  );
}

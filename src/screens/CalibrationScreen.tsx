import { type ReactElement, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { StopUnconfirmedNotice } from '../components/account/StopUnconfirmedNotice';
import { AbortCard } from '../components/calibration/AbortCard';
import { CalibrationBlockNotice } from '../components/calibration/CalibrationBlockNotice';
import { CalibrationButtons } from '../components/calibration/CalibrationButtons';
import { PlacementGuidance } from '../components/calibration/PlacementGuidance';
import { PulseLevelCard } from '../components/calibration/PulseLevelCard';
import { Screen } from '../components/ui/Screen';
import type { ScreenHeaderProps } from '../components/ui/ScreenHeader';
import { showToast } from '../components/ui/toast';
import { useCalibration } from '../hooks/useCalibration';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function CalibrationScreen({
  navigation,
  route,
}: StackScreenProps<'FirstCalibration' | 'Recalibration'>): ReactElement {
  const isRecalibration = route.name === 'Recalibration';
  const controls = useCalibration(() => {
    // After the first calibration, the navigator replaces this screen by itself.
    if (!isRecalibration) return;
    showToast(getText('calibration.saved'));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' });
  });
  const { state, block } = controls;

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [state.phase]);

  const headerControls: Partial<ScreenHeaderProps> = isRecalibration
    ? { onBack: () => navigation.goBack() }
    : {
        action: {
          icon: 'user',
          label: getText('pairing.account'),
          onPress: () => navigation.navigate('Account'),
        },
      };

  return (
    <Screen
      title={getText('calibration.title')}
      subtitle={getText('calibration.subtitle')}
      {...headerControls}
      scrollRef={scrollRef}
      footer={<CalibrationButtons controls={controls} />}
    >
      {state.phase === 'idle' && (
        <>
          {block && <CalibrationBlockNotice block={block} />}
          <PlacementGuidance isRecalibration={isRecalibration} />
        </>
      )}
      {state.phase === 'aborted' && (
        <>
          {!state.isStopConfirmed && <StopUnconfirmedNotice />}
          <AbortCard reason={state.reason} code={state.code} />
          {block && <CalibrationBlockNotice block={block} />}
        </>
      )}
      {state.phase !== 'idle' && state.phase !== 'aborted' && <PulseLevelCard state={state} />}
    </Screen>
  );
}

import { type ReactElement, useEffect, useState } from 'react';

import type { CalibrationControls } from '../../hooks/useCalibration';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { Button } from '../ui/Button';
import { DOUBLE_TAP_MS, StopButton } from '../ui/StopButton';

/**
 * Stop shares the lowest position with "Begin calibration" and "Review the steps", so that the
 * second tap of a double tap on Begin or Stop neither stores a threshold nor starts pulses.
 */
export function CalibrationButtons({ controls }: { controls: CalibrationControls }): ReactElement {
  const { state, block } = controls;
  const isConnecting = useDeviceState(({ connection }) => connection === 'connecting');
  if (state.phase !== 'idle' && state.phase !== 'aborted') {
    return <PulseButtons controls={controls} />;
  }

  const startLabelKey = state.phase === 'idle' ? 'calibration.begin' : 'common.tryAgain';
  return (
    <>
      <Button
        label={getText(isConnecting ? 'calibration.connecting' : startLabelKey)}
        isBusy={isConnecting}
        isDisabled={block !== null && !isConnecting}
        onPress={controls.startPulses}
      />
      {state.phase === 'aborted' && (
        <Button
          label={getText('calibration.showGuidance')}
          variant="tonal"
          onPress={controls.showGuidance}
        />
      )}
    </>
  );
}

function PulseButtons({ controls }: { controls: CalibrationControls }): ReactElement {
  const { state } = controls;
  // "I feel it" replaces "Try again", whose double tap would store the lowest level.
  const [isDoubleTapPossible, setIsDoubleTapPossible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDoubleTapPossible(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const isAwaitingDevice =
    state.phase === 'stopping' || (state.phase === 'pulsing' && state.confirmedLevel === null);
  return (
    <>
      <Button
        label={getText('calibration.confirmSensation')}
        icon="check"
        isBusy={state.phase === 'saving'}
        isDisabled={isAwaitingDevice || isDoubleTapPossible}
        onPress={controls.confirmSensation}
      />
      <StopButton isBusy={state.phase === 'stopping'} onPress={controls.stopPulses} />
    </>
  );
}

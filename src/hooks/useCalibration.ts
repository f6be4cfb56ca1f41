import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '../components/ui/toast';
import { useUserServices } from '../contexts/ServicesContext';
import { type CalibrationBlock, findCalibrationBlock } from '../domain/calibrationBlock';
import { getText } from '../locales';
import { runInBackground } from '../services/backgroundTask';
import type { CalibrationService } from '../services/device/CalibrationService';
import type { CalibrationState } from '../stores/calibrationStore';
import { selectLiveStatus } from '../stores/deviceStore';

import { useDeviceState } from './useDeviceState';

export interface CalibrationControls {
  state: CalibrationState;
  block: CalibrationBlock | null;
  startPulses: () => void;
  stopPulses: () => void;
  confirmSensation: () => void;
  showGuidance: () => void;
}

/** Aborts the calibration when the calling screen is left or covered. */
export function useCalibration(onSuccess: () => void): CalibrationControls {
  const { context, device } = useUserServices();
  const { calibration } = device;

  // The service outlives the screen, so it may still hold the result of an earlier visit.
  useLayoutEffect(() => calibration.clearResult(), [calibration]);

  useFocusEffect(
    useCallback(() => {
      const abortPulses = (): void =>
        runInBackground(context, 'calibration.abort', abortOnBlur(calibration));
      // Android's notification shade covers the app without moving it to the background.
      const subscription =
        Platform.OS === 'android' ? AppState.addEventListener('blur', abortPulses) : null;
      return () => {
        subscription?.remove();
        abortPulses();
      };
    }, [calibration, context]),
  );

  async function saveThreshold(): Promise<void> {
    if (await calibration.confirmSensation()) onSuccess();
  }

  return {
    state: useStore(calibration.store),
    block: useDeviceState((state) => findCalibrationBlock(selectLiveStatus(state))),
    startPulses: () =>
      runInBackground(context, 'calibration.start', calibration.startCalibration()),
    stopPulses: () =>
      runInBackground(context, 'calibration.abort', calibration.abortCalibration('userStop')),
    confirmSensation: () => runInBackground(context, 'calibration.confirm', saveThreshold()),
    showGuidance: () => calibration.clearResult(),
  };
}

/** The screen is no longer visible, so a toast reports an unconfirmed `stop`. */
async function abortOnBlur(calibration: CalibrationService): Promise<void> {
  if (calibration.store.getState().phase !== 'pulsing') return;
  await calibration.abortCalibration('background');
  const state = calibration.store.getState();
  if (state.phase === 'aborted' && !state.isStopConfirmed) {
    showToast(getText('device.stopUnconfirmed.message'), { isError: true });
  }
}

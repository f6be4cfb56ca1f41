import { createStore, type StoreApi } from 'zustand/vanilla';

export type CalibrationAbortReason =
  'userStop' | 'background' | 'linkLost' | 'rejected' | 'noSensation' | 'notSaved';

export type CalibrationState =
  | { phase: 'idle' }
  /** `confirmedLevel` is null until the device confirms the first pulse. */
  | { phase: 'pulsing'; confirmedLevel: number | null }
  | { phase: 'stopping' }
  | { phase: 'saving' | 'succeeded'; thresholdLevel: number }
  | {
      phase: 'aborted';
      reason: CalibrationAbortReason;
      code: string | null;
      isStopConfirmed: boolean;
    };

export function createCalibrationStore(): StoreApi<CalibrationState> {
  return createStore<CalibrationState>(() => ({ phase: 'idle' }));
}

import type { TherapyProgram, TherapySettings } from '../schemas/therapySettings';

export const DEFAULT_THERAPY_PROGRAM: TherapyProgram = {
  pattern: 'standard',
  sleepMode: 'off',
  sessionMinutes: 60,
  gapMinutes: 60,
  nightStart: '22:00',
  nightEnd: '06:00',
};

export function buildDefaultTherapySettings(deviceId: string): Omit<TherapySettings, 'updatedAt'> {
  return {
    ...DEFAULT_THERAPY_PROGRAM,
    id: deviceId,
    deviceId,
    intensityOffset: 0,
    weatherAdjust: true,
    weatherAppliedAt: null,
    offsetBeforeWeather: null,
    syncedToDevice: false,
  };
}

import { computeTherapyLevel } from '../../domain/therapyLevel';
import { parseTimeHHmm } from '../../domain/timeOfDay';
import { getText } from '../../locales';
import { formatSignedNumber, formatTimeOfDay } from '../../locales/format';
import { MAX_LEVEL } from '../../schemas/primitives';
import type { TherapyProgram } from '../../schemas/therapySettings';
import {
  type DeviceState,
  selectDeviceProgram,
  selectIsProgramPending,
} from '../../stores/deviceStore';

interface SettingView {
  label: string;
  value: string;
  detail?: string;
}

interface SettingsView {
  device: string;
  isPending: boolean;
  items: SettingView[];
}

/** The settings that the device confirmed last. Null without a calibrated device. */
export function buildSettingsView(
  state: DeviceState,
  uses24HourClock: boolean,
): SettingsView | null {
  if (!state.paired?.calibration) return null;
  const { serial, firmware } = state.paired.device;
  const { thresholdLevel } = state.paired.calibration;
  const { intensityOffset, weatherAdjust } = state.paired.settings;
  return {
    device: getText('report.document.settings.device', { serial, firmware }),
    isPending: selectIsProgramPending(state),
    items: [
      {
        label: getText('report.document.settings.level'),
        value: getText('report.document.settings.levelValue', {
          level: computeTherapyLevel(thresholdLevel, intensityOffset),
          maxLevel: MAX_LEVEL,
        }),
        detail: getText('report.document.settings.levelDetail', {
          thresholdLevel,
          offset: formatSignedNumber(intensityOffset),
        }),
      },
      ...describeProgram(selectDeviceProgram(state), uses24HourClock),
      {
        label: getText('therapySettings.weather.title'),
        value: getText(`report.document.settings.${weatherAdjust ? 'weatherOn' : 'weatherOff'}`),
      },
    ],
  };
}

function describeProgram(program: TherapyProgram, uses24HourClock: boolean): SettingView[] {
  const nightWindow = getText('report.document.settings.nightWindow', {
    nightStart: formatTimeOfDay(parseTimeHHmm(program.nightStart), uses24HourClock),
    nightEnd: formatTimeOfDay(parseTimeHHmm(program.nightEnd), uses24HourClock),
  });
  return [
    {
      label: getText('therapySettings.pattern.label'),
      value: getText(`device.pattern.${program.pattern}`),
    },
    {
      label: getText('therapySettings.sessions.label'),
      value: getText('therapySettings.sessions.minutes', { minutes: program.sessionMinutes }),
      detail: getText('report.document.settings.gap', { minutes: program.gapMinutes }),
    },
    {
      label: getText('therapySettings.sleepMode.label'),
      value: getText(`device.sleepMode.${program.sleepMode}`),
      detail: program.sleepMode === 'off' ? getText('therapySettings.sleepMode.off') : nightWindow,
    },
  ];
}

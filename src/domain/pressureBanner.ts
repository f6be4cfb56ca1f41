import { MAX_INTENSITY_OFFSET, type TherapySettings } from '../schemas/therapySettings';
import type { WeatherSnapshot } from '../schemas/weatherSnapshot';

import { roundToDecimals } from './numbers';
import { isPressureDrop } from './pressureDrop';
import { MS_PER_DAY, MS_PER_HOUR } from './timeUnits';
import { classifyPressureChange } from './weatherConditions';

const OFFSET_INCREASE = 2;
const APPLY_SNAPSHOT_MAX_AGE_MS = 3 * MS_PER_HOUR;
const BANNER_SNAPSHOT_MAX_AGE_MS = MS_PER_DAY;
const MIN_APPLY_INTERVAL_MS = MS_PER_DAY;
const DISMISSAL_DURATION_MS = MS_PER_DAY;

type DeviceBlock = 'notConnected' | 'locked';
type ApplyBlock = 'adjustmentOff' | 'recentlyApplied' | 'atMaximum' | 'staleSnapshot' | DeviceBlock;

export interface PressureBannerInputs {
  /** The latest snapshot. */
  snapshot: WeatherSnapshot | null;
  settings: TherapySettings;
  isConnected: boolean;
  isLevelUnexpected: boolean;
  dismissedAt: number | null;
  nowMs: number;
}

export type PressureBannerState =
  | { kind: 'increaseOffered'; dropHpa: number; offset: number; targetOffset: number }
  | { kind: 'increaseBlocked'; dropHpa: number; block: ApplyBlock }
  | { kind: 'dismissed' }
  | { kind: 'increaseApplied'; dropHpa: number; offset: number; previousOffset: number }
  | {
      kind: 'returnOffered';
      /** False if the pressure is falling or rising, or if its change is unknown. */
      isSteady: boolean;
      offset: number;
      targetOffset: number;
      block: DeviceBlock | null;
    };

/** Null when pressure is not dropping and no weather increase is in place. */
export function derivePressureBanner(inputs: PressureBannerInputs): PressureBannerState | null {
  const { snapshot, settings, dismissedAt, nowMs } = inputs;
  const { intensityOffset: offset, offsetBeforeWeather } = settings;
  const change =
    snapshot && isRecent(snapshot.observedAt, BANNER_SNAPSHOT_MAX_AGE_MS, nowMs)
      ? snapshot.pressureChange24h
      : null;

  if (change === null || !isPressureDrop(change)) {
    if (offsetBeforeWeather === null) return null;
    return {
      kind: 'returnOffered',
      isSteady: change !== null && classifyPressureChange(change) === 'steady',
      offset,
      targetOffset: offsetBeforeWeather,
      block: findDeviceBlock(inputs),
    };
  }

  const dropHpa = -roundToDecimals(change, 1);
  if (offsetBeforeWeather !== null) {
    return { kind: 'increaseApplied', dropHpa, offset, previousOffset: offsetBeforeWeather };
  }
  if (isRecent(dismissedAt, DISMISSAL_DURATION_MS, nowMs)) return { kind: 'dismissed' };
  const block = findApplyBlock(inputs);
  if (block) return { kind: 'increaseBlocked', dropHpa, block };
  const targetOffset = Math.min(offset + OFFSET_INCREASE, MAX_INTENSITY_OFFSET);
  return { kind: 'increaseOffered', dropHpa, offset, targetOffset };
}

/** Lasting reasons come first, so that the user is not sent to fix one that would not help. */
function findApplyBlock(inputs: PressureBannerInputs): ApplyBlock | null {
  const { snapshot, settings, nowMs } = inputs;
  if (!settings.weatherAdjust) return 'adjustmentOff';
  if (isRecent(settings.weatherAppliedAt, MIN_APPLY_INTERVAL_MS, nowMs)) return 'recentlyApplied';
  if (settings.intensityOffset >= MAX_INTENSITY_OFFSET) return 'atMaximum';
  if (!isRecent(snapshot?.observedAt ?? null, APPLY_SNAPSHOT_MAX_AGE_MS, nowMs)) {
    return 'staleSnapshot';
  }
  return findDeviceBlock(inputs);
}

function findDeviceBlock(inputs: PressureBannerInputs): DeviceBlock | null {
  if (!inputs.isConnected) return 'notConnected';
  return inputs.isLevelUnexpected ? 'locked' : null;
}

function isRecent(instantMs: number | null, maxAgeMs: number, nowMs: number): boolean {
  return instantMs !== null && nowMs - instantMs < maxAgeMs;
}

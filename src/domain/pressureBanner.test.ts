import {
  buildTherapySettings,
  buildWeatherSnapshot,
  TEST_NOW_MS,
} from '../../test/support/builders';

import { derivePressureBanner, type PressureBannerInputs } from './pressureBanner';
import { MS_PER_HOUR } from './timeUnits';

function deriveBanner(overrides: Partial<PressureBannerInputs> = {}) {
  return derivePressureBanner({
    snapshot: buildWeatherSnapshot({ pressureChange24h: -8 }),
    settings: buildTherapySettings(),
    isConnected: true,
    isLevelUnexpected: false,
    dismissedAt: null,
    nowMs: TEST_NOW_MS,
    ...overrides,
  });
}

function addHours(hourCount: number) {
  return TEST_NOW_MS + hourCount * MS_PER_HOUR;
}

test.each([
  [0, 2],
  [5, 7],
  [9, 10],
  [-10, -8],
])('a drop at offset %d offers %d', (offset, targetOffset) => {
  expect(deriveBanner({ settings: buildTherapySettings({ intensityOffset: offset }) })).toEqual({
    kind: 'increaseOffered',
    dropHpa: 8,
    offset,
    targetOffset,
  });
});

test.each([-6, 8, null])('a change of %s hPa shows no banner', (pressureChange24h) => {
  expect(deriveBanner({ snapshot: buildWeatherSnapshot({ pressureChange24h }) })).toBeNull();
});

test('there is no banner without a snapshot', () => {
  expect(deriveBanner({ snapshot: null })).toBeNull();
});

test('a drop observed 24 hours ago shows no banner', () => {
  expect(deriveBanner({ nowMs: addHours(24) })).toBeNull();
});

test.each([
  ['adjustmentOff', { settings: buildTherapySettings({ weatherAdjust: false }) }],
  ['atMaximum', { settings: buildTherapySettings({ intensityOffset: 10 }) }],
  ['recentlyApplied', { settings: buildTherapySettings({ weatherAppliedAt: addHours(-24) + 1 }) }],
  ['staleSnapshot', { nowMs: addHours(3) }],
  ['notConnected', { isConnected: false }],
  ['locked', { isLevelUnexpected: true }],
])('the increase is blocked by %s', (block, overrides) => {
  expect(deriveBanner(overrides)).toEqual({ kind: 'increaseBlocked', dropHpa: 8, block });
});

test.each([
  ['with a snapshot just under 3 hours old', { nowMs: addHours(3) - 1 }],
  [
    '24 hours after the last one',
    { settings: buildTherapySettings({ weatherAppliedAt: addHours(-24) }) },
  ],
  ['24 hours after a dismissal', { dismissedAt: addHours(-24) }],
])('the increase is offered %s', (_description, overrides) => {
  expect(deriveBanner(overrides)?.kind).toBe('increaseOffered');
});

test('a dismissal within 24 hours hides the offer', () => {
  expect(deriveBanner({ dismissedAt: addHours(-23) })).toEqual({ kind: 'dismissed' });
});

describe('with an increase from two days ago still in place', () => {
  const settings = buildTherapySettings({
    intensityOffset: 2,
    offsetBeforeWeather: 0,
    weatherAppliedAt: addHours(-48),
  });
  const steadySnapshot = buildWeatherSnapshot({ pressureChange24h: -1 });

  test('another drop offers no second increase', () => {
    expect(deriveBanner({ settings })).toEqual({
      kind: 'increaseApplied',
      dropHpa: 8,
      offset: 2,
      previousOffset: 0,
    });
  });

  test('steady pressure offers the earlier offset', () => {
    expect(deriveBanner({ settings, snapshot: steadySnapshot })).toEqual({
      kind: 'returnOffered',
      isSteady: true,
      offset: 2,
      targetOffset: 0,
      block: null,
    });
  });

  test.each([-5.9, 8])('a change of %d hPa is not called steady', (pressureChange24h) => {
    const snapshot = buildWeatherSnapshot({ pressureChange24h });

    expect(deriveBanner({ settings, snapshot })).toMatchObject({
      kind: 'returnOffered',
      isSteady: false,
    });
  });

  test('the earlier offset is offered when the pressure is unknown', () => {
    expect(deriveBanner({ settings, snapshot: null })).toMatchObject({
      kind: 'returnOffered',
      isSteady: false,
    });
  });

  test('the return needs a connected device', () => {
    expect(deriveBanner({ settings, snapshot: steadySnapshot, isConnected: false })).toMatchObject({
      block: 'notConnected',
    });
  });
});

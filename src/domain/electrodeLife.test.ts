import { buildDevice, buildTherapySession, TEST_NOW_MS } from '../../test/support/builders';

import { estimateElectrodeLife, sumElectrodeMinutes } from './electrodeLife';
import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';

function estimateLife(ageDays: number, usedMinutes: number) {
  return estimateElectrodeLife({
    installedAt: 0,
    nowMs: ageDays * MS_PER_DAY,
    usedMinutes,
    sessionMinutes: 60,
  });
}

describe('estimateElectrodeLife', () => {
  test('a new electrode has 14 days and 20 sessions', () => {
    expect(estimateLife(0, 0)).toEqual({
      remainingDays: 14,
      remainingSessionCount: 20,
      isReplacementDue: false,
    });
  });

  test('1,150 used minutes leave less than a day and no whole session', () => {
    expect(estimateLife(10, 1150)).toEqual({
      remainingDays: expect.closeTo(0.43),
      remainingSessionCount: 0,
      isReplacementDue: true,
    });
  });

  test('heavy use shortens the estimate', () => {
    expect(estimateLife(2, 360).remainingDays).toBeCloseTo(4.67);
  });

  test.each([
    [11.9, false],
    [12, true],
  ])('an unused electrode aged %d days is due: %s', (ageDays, expected) => {
    expect(estimateLife(ageDays, 0).isReplacementDue).toBe(expected);
  });

  test('an overused electrode has no negative life', () => {
    expect(estimateLife(20, 1500)).toMatchObject({ remainingDays: 0, remainingSessionCount: 0 });
  });

  test('a clock set back does not extend the life', () => {
    expect(estimateLife(-3, 0).remainingDays).toBe(14);
  });
});

describe('sumElectrodeMinutes', () => {
  const device = buildDevice({ electrodeInstalledAt: TEST_NOW_MS });

  test('counts only the part of a session after the installation', () => {
    const session = buildTherapySession({ startedAt: TEST_NOW_MS - 20 * MS_PER_MINUTE });

    expect(sumElectrodeMinutes([session], device)).toBe(40);
  });

  test('ignores provisional records', () => {
    expect(
      sumElectrodeMinutes([buildTherapySession({ startedAt: TEST_NOW_MS, source: 'app' })], device),
    ).toBe(0);
  });

  test('ignores other devices', () => {
    expect(
      sumElectrodeMinutes(
        [buildTherapySession({ startedAt: TEST_NOW_MS, deviceId: 'other' })],
        device,
      ),
    ).toBe(0);
  });
});

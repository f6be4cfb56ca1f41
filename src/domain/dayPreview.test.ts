import { range } from 'd3-array';
import fc from 'fast-check';

import { createFactoryState, SimulatedFirmware } from '../../test/fakes/SimulatedFirmware';
import type { TherapyProgram } from '../schemas/therapySettings';

import { buildDayPreview, type DayPreview } from './dayPreview';
import { DEFAULT_THERAPY_PROGRAM } from './therapyDefaults';
import { parseTimeHHmm, toTimeHHmm, wrapMinuteOfDay } from './timeOfDay';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './timeUnits';

function buildPreview(overrides: Partial<TherapyProgram> = {}) {
  return buildDayPreview({ ...DEFAULT_THERAPY_PROGRAM, ...overrides });
}

test('60-minute sessions with a 60-minute gap give 12 sessions', () => {
  expect(buildPreview()).toMatchObject({ sessionCount: 12, therapyMinutes: 720 });
});

test('no therapy from 22:00 to 06:00 leaves 8 sessions', () => {
  expect(buildPreview({ sleepMode: 'none' })).toMatchObject({
    sessionCount: 8,
    therapyMinutes: 480,
    nightTherapyMinutes: 0,
  });
});

test('a night across midnight is drawn as two spans', () => {
  expect(buildPreview().nightSpans).toEqual([
    { startMinute: 1320, endMinute: 1440 },
    { startMinute: 0, endMinute: 360 },
  ]);
});

test('a low-intensity night lowers the sessions inside the window', () => {
  const { lowLevelSpans } = buildPreview({ sleepMode: 'low' });

  expect(lowLevelSpans.map(({ startMinute }) => toTimeHHmm(startMinute))).toEqual([
    '00:00',
    '02:00',
    '04:00',
    '22:00',
  ]);
});

test('a session that starts before a night without therapy finishes inside it', () => {
  expect(buildPreview({ sleepMode: 'none', nightStart: '20:15' }).nightTherapyMinutes).toBe(45);
});

test('8 hours a day use a charge in 3.125 days and an electrode in 2.5', () => {
  expect(buildPreview({ sleepMode: 'none' })).toMatchObject({
    daysPerCharge: 3.125,
    daysPerElectrode: 2.5,
  });
});

describe('compared with the simulated firmware', () => {
  const timeArbitrary = fc.nat(MINUTES_PER_DAY - 1).map(toTimeHHmm);
  const programArbitrary = fc
    .record<TherapyProgram>({
      pattern: fc.constant('standard'),
      sleepMode: fc.constantFrom('off', 'low', 'none'),
      sessionMinutes: fc.constantFrom(30, 60),
      gapMinutes: fc.integer({ min: 30, max: 120 }),
      nightStart: timeArbitrary,
      nightEnd: timeArbitrary,
    })
    .filter(({ nightStart, nightEnd }) => nightStart !== nightEnd);

  function listSimulatedLevels(program: TherapyProgram) {
    const firstMinute = program.sleepMode === 'none' ? parseTimeHHmm(program.nightEnd) : 0;
    const firmware = new SimulatedFirmware(
      createFactoryState('serial', firstMinute * MS_PER_MINUTE, 0),
    );
    firmware.runCommand({ name: 'writeSettings', settings: { ...program, thresholdLevel: 40 } });
    firmware.runCommand({ name: 'start' });
    const levels = new Array<number>(MINUTES_PER_DAY);
    for (const minute of range(firstMinute, firstMinute + MINUTES_PER_DAY)) {
      firmware.advanceTo(minute * MS_PER_MINUTE);
      levels[wrapMinuteOfDay(minute)] = firmware.getStatus().level;
    }
    return levels;
  }

  function listPreviewLevels({ fullLevelSpans, lowLevelSpans }: DayPreview) {
    const levels = new Array<number>(MINUTES_PER_DAY).fill(0);
    for (const span of fullLevelSpans) levels.fill(52, span.startMinute, span.endMinute);
    for (const span of lowLevelSpans) levels.fill(36, span.startMinute, span.endMinute);
    return levels;
  }

  test('every minute of the preview has the level that the device delivers', () => {
    fc.assert(
      fc.property(programArbitrary, (program) => {
        expect(listPreviewLevels(buildDayPreview(program))).toEqual(listSimulatedLevels(program));
      }),
      { numRuns: 50 },
    );
  });
});

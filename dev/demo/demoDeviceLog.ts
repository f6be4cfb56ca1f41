import { clampNumber } from '../../src/domain/numbers';
import { DEFAULT_THERAPY_PROGRAM } from '../../src/domain/therapyDefaults';
import { computeTherapyLevel } from '../../src/domain/therapyLevel';
import { parseTimeHHmm } from '../../src/domain/timeOfDay';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../src/domain/timeUnits';
import { MAX_SCORE } from '../../src/schemas/severityEntry';
import type { SleepNight } from '../../src/schemas/sleepNight';
import type { EndReason, TherapySession } from '../../src/schemas/therapySession';
import { simulateSleepNight } from '../../test/fakes/simulatedSleep';

import { type DemoDay, getInstantMs, isNearAnchor } from './demoDay';
import type { DemoSymptoms } from './demoSymptoms';
import { createDemoId, SeededRandom } from './seededRandom';

const { sessionMinutes, nightEnd } = DEFAULT_THERAPY_PROGRAM;

/** Earliest start times. A day with n sessions uses the first n; the third can cross midnight. */
const SESSION_START_TIMES = ['07:00', '18:30', '22:00', '13:30', '10:15'];
const MAX_START_DELAY_MINUTES = 85;

const EARLY_END_PROBABILITIES: readonly [EndReason, number][] = [
  ['user_stop', 0.08],
  ['electrode_off', 0.03],
  ['low_battery', 0.015],
  ['disconnected', 0.005],
];

export function generateSessions(day: DemoDay, { isFlare }: DemoSymptoms): TherapySession[] {
  const random = new SeededRandom(`sessions/${day.date}`);
  const sessionCount = random.drawInteger(2, 4) + (isFlare ? 1 : 0);
  const intensityOffset = random.drawInteger(-1, 1) + (isFlare ? 2 : 0);

  return SESSION_START_TIMES.slice(0, sessionCount).map((startTime) => {
    const startMinute = parseTimeHHmm(startTime) + random.drawInteger(0, MAX_START_DELAY_MINUTES);
    const startedAt = getInstantMs(day, startMinute);
    const endReason = isNearAnchor(day.dayOffset) ? 'completed' : drawEndReason(random);
    const actualMinutes = endReason === 'completed' ? sessionMinutes : random.drawInteger(12, 52);
    const endedAt = startedAt + actualMinutes * MS_PER_MINUTE;
    return {
      id: createDemoId(`session/${day.userId}/${day.date}/${startTime}`),
      deviceId: day.deviceId,
      startedAt,
      endedAt,
      plannedMinutes: sessionMinutes,
      actualMinutes,
      meanLevel: computeTherapyLevel(day.unit.thresholdLevel, intensityOffset),
      endReason,
      // Only the app records a lost link.
      source: endReason === 'disconnected' ? 'app' : 'device',
      utcOffsetMinutes: day.utcOffsetMinutes,
      updatedAt: endedAt,
    };
  });
}

function drawEndReason(random: SeededRandom): EndReason {
  const earlyEnd = EARLY_END_PROBABILITIES.find(([, probability]) =>
    random.drawBoolean(probability),
  );
  return earlyEnd?.[0] ?? 'completed';
}

export function generateSleepNight(day: DemoDay, { severity }: DemoSymptoms): SleepNight {
  return {
    ...simulateSleepNight(day.date, clampNumber(severity / MAX_SCORE, 0, 1)),
    id: createDemoId(`night/${day.userId}/${day.date}`),
    deviceId: day.deviceId,
    updatedAt: getInstantMs(day, MINUTES_PER_DAY + parseTimeHHmm(nightEnd)),
  };
}

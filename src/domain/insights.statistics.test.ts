import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { computeInsights, type Diary } from './insights';
import { addDays } from './localDate';
import { clampNumber } from './numbers';

const DIARY_COUNT = 1000;
/** A flare starts after 12 days on average, lasts 4 days on average, and adds 3 points. */
const FLARE = { startProbability: 1 / 12, endProbability: 1 / 4, points: 3 };
/** Spells of heavy and of light device use last 4 days on average. */
const USAGE_SWITCH_PROBABILITY = 1 / 4;
const PRESSURE_DROP_PROBABILITY = 1 / 4;

interface Effects {
  therapy?: number;
  pressure?: number;
}

function generateDiary(random: () => number, entryCount: number, effects: Effects): Diary {
  const drawNoise = randomNormal.source(random)(0, 1);
  const baseline = 3 + 2 * random();
  let isFlare = random() < 1 / 4;
  let isHeavyUse = random() < 1 / 2;
  let isDrop = false;

  const days = range(entryCount).map((index) => {
    const wasDrop = isDrop;
    isDrop = random() < PRESSURE_DROP_PROBABILITY;
    if (random() < (isFlare ? FLARE.endProbability : FLARE.startProbability)) isFlare = !isFlare;
    if (random() < USAGE_SWITCH_PROBABILITY) isHeavyUse = !isHeavyUse;
    const severity =
      baseline +
      drawNoise() +
      (isFlare ? FLARE.points : 0) +
      (isHeavyUse ? (effects.therapy ?? 0) : 0) +
      (isDrop || wasDrop ? (effects.pressure ?? 0) : 0);
    const date = addDays('2026-01-01', index);
    return {
      date,
      total: clampNumber(Math.round(severity), 0, 10),
      triggerTags: [],
      minutes: isHeavyUse ? 180 : 60,
      observedAt: Date.parse(date),
      utcOffsetMinutes: 0,
      pressureChange24h: isDrop ? -8 : 1,
    };
  });
  const therapyMinutesByDate = new Map(days.map(({ date, minutes }) => [date, minutes]));
  return { entries: days, snapshots: days, therapyMinutesByDate };
}

function listOutcomes(name: keyof Effects, entryCount: number, effects: Effects) {
  const random = randomLcg(0.42);
  return range(DIARY_COUNT).map(() => {
    const insights = computeInsights(generateDiary(random, entryCount, effects));
    if (insights.kind !== 'ready') throw new Error(`entryCount ${entryCount} gave no insights`);
    return insights[name].outcome;
  });
}

describe.each([
  { name: 'therapy', effect: -2, expectedOutcome: 'lower' },
  { name: 'pressure', effect: 2, expectedOutcome: 'higher' },
] as const)('the $name insight', ({ name, effect, expectedOutcome }) => {
  test.each([7, 30, 90])(
    'claims a difference in at most 5%% of %i-entry diaries with no effect',
    (entryCount) => {
      const claims = listOutcomes(name, entryCount, {}).filter((outcome) => outcome !== 'unclear');

      expect(claims.length / DIARY_COUNT).toBeLessThanOrEqual(0.05);
    },
  );

  test('finds a 2-point effect in at least 90% of 90-entry diaries', () => {
    const detections = listOutcomes(name, 90, { [name]: effect }).filter(
      (outcome) => outcome === expectedOutcome,
    );

    expect(detections.length / DIARY_COUNT).toBeGreaterThanOrEqual(0.9);
  });
});

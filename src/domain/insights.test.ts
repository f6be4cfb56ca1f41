import { computeInsights, type Diary } from './insights';
import { addDays } from './localDate';

interface Day {
  /** Null for a day without a check-in. */
  total?: number | null;
  tags?: string[];
  minutes?: number;
  pressureChanges?: (number | null)[];
}

/** Consecutive days. Snapshots are at 23:00 in New York, which is the next day in UTC. */
function buildDiary(days: Day[]): Diary {
  const datedDays = days.map((day, index) => ({ ...day, date: addDays('2027-01-01', index) }));
  return {
    entries: datedDays.flatMap(({ date, total = 5, tags = [] }) =>
      total === null ? [] : [{ date, total, triggerTags: tags }],
    ),
    therapyMinutesByDate: new Map(
      datedDays.flatMap(({ date, minutes }) => (minutes === undefined ? [] : [[date, minutes]])),
    ),
    snapshots: datedDays.flatMap(({ date, pressureChanges = [] }) =>
      pressureChanges.map((pressureChange24h) => ({
        observedAt: Date.parse(`${date}T23:00:00-05:00`),
        utcOffsetMinutes: -300,
        pressureChange24h,
      })),
    ),
  };
}

function repeatDay(count: number, day: Day): Day[] {
  return Array.from({ length: count }, () => day);
}

test('6 entries are too few', () => {
  expect(computeInsights(buildDiary(repeatDay(6, {})))).toEqual({
    kind: 'insufficientData',
    entryCount: 6,
  });
});

describe('therapy', () => {
  test('days above the median are compared with the rest', () => {
    const days = [
      ...repeatDay(5, { minutes: 180, total: 3 }),
      ...repeatDay(3, { minutes: 120, total: 6 }),
      ...repeatDay(3, { minutes: 0, total: 7 }),
    ];

    expect(computeInsights(buildDiary(days))).toHaveProperty('therapy', {
      first: { dayCount: 5, meanScore: 3 },
      second: { dayCount: 6, meanScore: 6.5 },
      outcome: 'lower',
    });
  });

  test('days at the median count as more therapy if none is above it', () => {
    const days = [...repeatDay(5, { minutes: 120 }), ...repeatDay(2, { minutes: 60 })];

    expect(computeInsights(buildDiary(days))).toMatchObject({
      therapy: { first: { dayCount: 5 }, second: { dayCount: 2 } },
    });
  });

  test('a day of unknown therapy is in neither group', () => {
    const days = [...repeatDay(5, {}), { minutes: 60 }, { minutes: 120 }];

    expect(computeInsights(buildDiary(days))).toMatchObject({
      therapy: { first: { dayCount: 1 }, second: { dayCount: 1 } },
    });
  });
});

describe('pressure', () => {
  const steadyDays = repeatDay(7, { total: 4, pressureChanges: [-6] });

  test('one snapshot with a drop marks its local day and the next', () => {
    const days = [{ total: 8, pressureChanges: [0, -6.1, 2] }, { total: 7 }, ...steadyDays];

    expect(computeInsights(buildDiary(days))).toHaveProperty('pressure', {
      first: { dayCount: 2, meanScore: 7.5 },
      second: { dayCount: 7, meanScore: 4 },
      outcome: 'unclear',
    });
  });

  test('a drop on a day without a check-in marks the next day', () => {
    const days = [{ total: null, pressureChanges: [-8] }, ...steadyDays];

    expect(computeInsights(buildDiary(days))).toHaveProperty('pressure.first.dayCount', 1);
  });

  test('a day without a pressure reading is in neither group', () => {
    const days = [{}, { pressureChanges: [null] }, ...steadyDays];

    expect(computeInsights(buildDiary(days))).toMatchObject({
      pressure: { first: { dayCount: 0 }, second: { dayCount: 7 } },
    });
  });
});

describe('tags', () => {
  test('a tag is counted in any spelling, from total 7 up and on the other days', () => {
    const days = [
      { total: 7, tags: ['stress'] },
      { total: 9, tags: ['Stress'] },
      { total: 6, tags: ['STRESS', 'Travel'] },
      ...repeatDay(4, {}),
    ];

    expect(computeInsights(buildDiary(days))).toHaveProperty('tags', {
      highDayCount: 2,
      otherDayCount: 5,
      topTags: [{ label: 'Stress', highDayCount: 2, otherDayCount: 1 }],
    });
  });

  test('the five most frequent are listed, ties in alphabetical order', () => {
    const days = [
      { total: 8, tags: ['F', 'E', 'D', 'C', 'B', 'A'] },
      { total: 8, tags: ['F'] },
      ...repeatDay(5, {}),
    ];

    expect(computeInsights(buildDiary(days))).toMatchObject({
      tags: { topTags: ['F', 'A', 'B', 'C', 'D'].map((label) => ({ label })) },
    });
  });
});

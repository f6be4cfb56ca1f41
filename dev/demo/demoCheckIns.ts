import { computeSeverityTotal } from '../../src/domain/checkIn';
import { clampNumber } from '../../src/domain/numbers';
import { getSeverityEntryId } from '../../src/domain/recordIds';
import { MAX_SCORE, type SeverityEntry } from '../../src/schemas/severityEntry';

import { type DemoDay, getInstantMs, isNearAnchor } from './demoDay';
import type { DemoSymptoms } from './demoSymptoms';
import { SeededRandom } from './seededRandom';

const SKIP_PROBABILITY = 0.1;

/** The tags that the user added. The others are starter tags, which have no record. */
export const CUSTOM_TAGS = [
  { label: 'Long drive', probability: 0.03, flareProbability: 0.12 },
  { label: 'Housework', probability: 0.07, flareProbability: 0.1 },
];
const TAGS = [
  { label: 'Stress', probability: 0.12, flareProbability: 0.6 },
  { label: 'Poor sleep', probability: 0.14, flareProbability: 0.5 },
  { label: 'Overexertion', probability: 0.06, flareProbability: 0.35 },
  ...CUSTOM_TAGS,
];
const WEATHER_TAG_LABEL = 'Weather change';

const FLARE_NOTES = [
  'Shoulders and hips ached all day. Canceled dinner with Ruth.',
  'Foggy and sore. A warm bath helped for an hour or so.',
  'Did too much on the weekend and I am paying for it.',
  'Stayed on the couch with the heating pad most of the afternoon.',
];
const ORDINARY_NOTES = [
  'Walked partway around Lake Harriet, slowly.',
  'Stiff first thing, looser after stretching.',
  'Pool class in the morning, then a short nap.',
  'The grandkids came over. Tired, but worth it.',
];

/** Null on a day without a check-in. */
export function generateSeverityEntry(day: DemoDay, symptoms: DemoSymptoms): SeverityEntry | null {
  const random = new SeededRandom(`checkIn/${day.date}`);
  if (random.drawBoolean(SKIP_PROBABILITY) && !isNearAnchor(day.dayOffset)) return null;

  function drawScore(bias: number): number {
    const score = symptoms.severity + bias + random.drawNumber(-1.2, 1.2);
    return Math.round(clampNumber(score, 0, MAX_SCORE));
  }
  const scores = {
    pain: drawScore(0.5),
    fatigue: drawScore(0.7),
    sleep: drawScore(0),
    activity: drawScore(-0.3),
    mood: drawScore(-0.9),
  };
  return {
    id: getSeverityEntryId(day.userId, day.date),
    userId: day.userId,
    date: day.date,
    ...scores,
    total: computeSeverityTotal(Object.values(scores)),
    triggerTags: drawTags(random, symptoms),
    note: drawNote(random, symptoms),
    // Midnight, so that an entry saved in the app for the same date is the newer one.
    updatedAt: getInstantMs(day, 0),
  };
}

function drawTags(random: SeededRandom, { isFlare, isAfterPressureDrop }: DemoSymptoms): string[] {
  const labels = TAGS.filter((tag) =>
    random.drawBoolean(isFlare ? tag.flareProbability : tag.probability),
  ).map(({ label }) => label);
  return isAfterPressureDrop && random.drawBoolean(0.45) ? [...labels, WEATHER_TAG_LABEL] : labels;
}

function drawNote(random: SeededRandom, { isFlare }: DemoSymptoms): string {
  if (!random.drawBoolean(isFlare ? 0.35 : 0.08)) return '';
  const notes = isFlare ? FLARE_NOTES : ORDINARY_NOTES;
  return notes[random.drawInteger(0, notes.length - 1)] ?? '';
}

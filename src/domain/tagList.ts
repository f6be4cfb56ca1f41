import { sort } from 'd3-array';

import type { Deletion } from '../schemas/deletion';
import type { TriggerTag } from '../schemas/triggerTag';

import { getTriggerTagId } from './recordIds';
import { getTagKey } from './tagLabel';

// Starter tags are never stored, so a new phone has no defaults to write over the cloud's data.
// Removing one stores only its deletion record, whose id derives from the label.
const STARTER_TAG_LABELS = [
  'Stress',
  'Poor sleep',
  'Overexertion',
  'Travel',
  'Weather change',
  'Illness',
];

export function findTagLabel(labels: readonly string[], text: string): string | undefined {
  const key = getTagKey(text);
  return labels.find((label) => getTagKey(label) === key);
}

/** `labels`, followed by the `additions` that it does not hold in any spelling. */
export function mergeTagLabels(labels: readonly string[], additions: readonly string[]): string[] {
  const keys = new Set(labels.map(getTagKey));
  return [...labels, ...additions.filter((label) => !keys.has(getTagKey(label)))];
}

export function omitTagLabel(labels: readonly string[], text: string): string[] {
  const key = getTagKey(text);
  return labels.filter((label) => getTagKey(label) !== key);
}

/** The starter tags that have not been removed, then the user's own, oldest first. */
export function listOfferedTagLabels(
  userId: string,
  tags: readonly TriggerTag[],
  deletions: readonly Deletion[],
): string[] {
  const deletedIds = new Set(deletions.map(({ id }) => id));
  return mergeTagLabels(
    STARTER_TAG_LABELS.filter((label) => !deletedIds.has(getTriggerTagId(userId, label))),
    sort(tags, ({ updatedAt }) => updatedAt).map(({ label }) => label),
  );
}

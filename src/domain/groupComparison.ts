import { mean, variance } from 'd3-array';

import { roundToDecimals } from './numbers';

export const MIN_GROUP_SIZE = 5;
const MIN_MEAN_DIFFERENCE = 1;
/** Above the usual 2, because a flare spans days and makes consecutive scores dependent. */
const STANDARD_ERROR_THRESHOLD = 3.5;

interface GroupSummary {
  dayCount: number;
  /** Null for an empty group. */
  meanScore: number | null;
}

export interface GroupComparison {
  first: GroupSummary;
  second: GroupSummary;
  /** The first group's mean relative to the second's. */
  outcome: 'lower' | 'higher' | 'unclear';
}

function computeMeanDifference(first: readonly number[], second: readonly number[]): number {
  // Rounded, because 4.6 − 3.6 is 0.9999999999999996 in floating point.
  return roundToDecimals((mean(first) ?? 0) - (mean(second) ?? 0), 9);
}

function computeVarianceOfMean(scores: readonly number[]): number {
  return (variance(scores) ?? 0) / scores.length;
}

/** Welch's t statistic, with a minimum group size and a minimum difference of the means. */
export function hasSignificantDifference(
  firstScores: readonly number[],
  secondScores: readonly number[],
): boolean {
  if (Math.min(firstScores.length, secondScores.length) < MIN_GROUP_SIZE) return false;
  const difference = Math.abs(computeMeanDifference(firstScores, secondScores));
  const standardError = Math.sqrt(
    computeVarianceOfMean(firstScores) + computeVarianceOfMean(secondScores),
  );
  return difference >= MIN_MEAN_DIFFERENCE && difference > STANDARD_ERROR_THRESHOLD * standardError;
}

function summarizeGroup(scores: readonly number[]): GroupSummary {
  return { dayCount: scores.length, meanScore: mean(scores) ?? null };
}

export function compareGroups(
  firstScores: readonly number[],
  secondScores: readonly number[],
): GroupComparison {
  const direction = computeMeanDifference(firstScores, secondScores) < 0 ? 'lower' : 'higher';
  return {
    first: summarizeGroup(firstScores),
    second: summarizeGroup(secondScores),
    outcome: hasSignificantDifference(firstScores, secondScores) ? direction : 'unclear',
  };
}

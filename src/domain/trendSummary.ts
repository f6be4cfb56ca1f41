import { extent, sum } from 'd3-array';

import type { RangeMean } from './trendSeries';

/** The sum over the point's days. */
export function getPointTotal({ value, dayCount }: RangeMean): number {
  return (value ?? 0) * dayCount;
}

/** `average` weights each point by its `dayCount`. Null if no point has data. */
export function summarizePoints(
  points: readonly RangeMean[],
): { lowest: number; average: number; highest: number } | null {
  const [lowest, highest] = extent(points, (point) => point.value);
  if (lowest === undefined) return null;
  const average = sum(points, getPointTotal) / sum(points, (point) => point.dayCount);
  return { lowest, average, highest };
}

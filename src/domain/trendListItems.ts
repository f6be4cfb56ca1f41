import type { LocalDate } from '../schemas/primitives';

import type { TrendInterval, TrendPoint } from './trendSeries';

export type TrendListItem =
  | { kind: 'month' | 'year'; date: LocalDate }
  | { kind: 'point'; date: LocalDate; point: TrendPoint; pointIndex: number };

/**
 * Newest first, back to the first point that has data. Days and weeks stand under the heading of
 * the month in which they begin, longer intervals under that of their year.
 */
export function buildTrendListItems(
  points: readonly TrendPoint[],
  interval: TrendInterval,
): TrendListItem[] {
  const oldestIndex = points.findIndex(({ value }) => value !== null);
  if (oldestIndex === -1) return [];
  const headingKind = interval === 'day' || interval === 'week' ? 'month' : 'year';
  const prefixLength = headingKind === 'month' ? 'YYYY-MM'.length : 'YYYY'.length;

  return points
    .flatMap((point, pointIndex): TrendListItem[] => {
      if (pointIndex < oldestIndex) return [];
      const date = point.startDate;
      const item = { kind: 'point', date, point, pointIndex } as const;
      const sharesHeading = points[pointIndex + 1]?.startDate.startsWith(
        date.slice(0, prefixLength),
      );
      return sharesHeading ? [item] : [item, { kind: headingKind, date }];
    })
    .reverse();
}

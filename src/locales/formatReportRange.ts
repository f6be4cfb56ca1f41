import { getText } from '.';
import { formatDate } from './format';
import type { DateRange } from '../schemas/primitives';

/** Both ends carry the year, because a report is read long after it is made. */
export function formatReportRange({ startDate, endDate }: DateRange): string {
  return getText('report.dateRange', {
    startDate: formatDate(startDate, 'monthDayYear'),
    endDate: formatDate(endDate, 'monthDayYear'),
  });
}

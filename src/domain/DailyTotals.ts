import type { LocalDate } from '../schemas/primitives';

import { fromDayNumber } from './localDate';

interface DayTotal {
  sum: number;
  count: number;
}

/** Accumulates by day number, so that a date is formatted once per day and not once per record. */
export class DailyTotals {
  private readonly totalsByDayNumber = new Map<number, DayTotal>();

  addValue(dayNumber: number, value: number): void {
    const total = this.totalsByDayNumber.get(dayNumber);
    if (total) {
      total.sum += value;
      total.count += 1;
    } else {
      this.totalsByDayNumber.set(dayNumber, { sum: value, count: 1 });
    }
  }

  mapByDate(getValue: (total: DayTotal) => number): Map<LocalDate, number> {
    const valuesByDate = new Map<LocalDate, number>();
    this.totalsByDayNumber.forEach((total, dayNumber) => {
      valuesByDate.set(fromDayNumber(dayNumber), getValue(total));
    });
    return valuesByDate;
  }
}

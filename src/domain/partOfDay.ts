import { MINUTES_PER_HOUR } from './timeUnits';

export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export function getPartOfDay(minuteOfDay: number): PartOfDay {
  const hour = minuteOfDay / MINUTES_PER_HOUR;
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

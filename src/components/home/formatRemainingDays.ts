import { getText } from '../../locales';

/** From one day up, the days are rounded up. */
export function formatRemainingDays(remainingDays: number): string {
  return remainingDays < 1
    ? getText('home.electrode.underOneDay')
    : getText('common.dayCount', { count: Math.ceil(remainingDays) });
}

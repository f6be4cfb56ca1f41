export interface NightWindow {
  nightStart: string;
  nightEnd: string;
}

/** The window includes `nightStart`, excludes `nightEnd`, and need not cross midnight. */
export function isInNightWindow(timeHHmm: string, { nightStart, nightEnd }: NightWindow): boolean {
  return nightStart < nightEnd
    ? timeHHmm >= nightStart && timeHHmm < nightEnd
    : timeHHmm >= nightStart || timeHHmm < nightEnd;
}

import type { WeatherFetch, WeatherLocation } from '../schemas/weatherFetch';

import { MS_PER_HOUR } from './timeUnits';

export const MIN_FETCH_INTERVAL_MS = MS_PER_HOUR;

interface FetchRequest {
  location: WeatherLocation;
  nowMs: number;
  isUserRetry: boolean;
}

/** At most one request an hour, except for a new location and a user's retry of a failure. */
export function isWeatherFetchDue(
  lastFetch: WeatherFetch | null,
  { location, nowMs, isUserRetry }: FetchRequest,
): boolean {
  if (!lastFetch || !hasSentRequest(lastFetch)) return true;
  if (lastFetch.location.zipCode !== location.zipCode) return true;
  if (isUserRetry && lastFetch.failure !== null) return true;
  // The absolute value keeps a clock that was set back from suspending the updates.
  return Math.abs(nowMs - lastFetch.attemptedAt) >= MIN_FETCH_INTERVAL_MS;
}

function hasSentRequest({ failure }: WeatherFetch): boolean {
  return failure === null || failure === 'requestFailed' || failure === 'saveFailed';
}

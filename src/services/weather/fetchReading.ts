import { type Coordinates, roundCoordinates } from '../../domain/coordinates';
import type { Adapters } from '../../ports/Adapters';
import type { LocationProvider } from '../../ports/LocationProvider';
import type { WeatherSource } from '../../ports/WeatherSource';
import type { WeatherFailure, WeatherLocation } from '../../schemas/weatherFetch';
import type { WeatherReading } from '../../schemas/weatherSnapshot';

import { findZipCoordinates } from './zipCoordinates';

export type ReadingResult = { reading: WeatherReading } | { failure: WeatherFailure };

/** The coordinates go to `weatherSource` rounded, and are stored nowhere. */
export async function fetchReading(
  { network, locationProvider }: Pick<Adapters, 'network' | 'locationProvider'>,
  weatherSource: WeatherSource,
  location: WeatherLocation,
): Promise<ReadingResult> {
  if (!network.isOnline()) return { failure: 'offline' };
  const position = await resolveCoordinates(locationProvider, location);
  if ('failure' in position) return position;
  const { latitude, longitude } = roundCoordinates(position);
  try {
    return { reading: await weatherSource.getSnapshot(latitude, longitude) };
  } catch {
    // Not sent to the crash reporter: a network error can quote the URL with its coordinates.
    return { failure: 'requestFailed' };
  }
}

async function resolveCoordinates(
  locationProvider: LocationProvider,
  { zipCode }: WeatherLocation,
): Promise<Coordinates | { failure: WeatherFailure }> {
  if (zipCode !== null) return findZipCoordinates(zipCode) ?? { failure: 'unknownZipCode' };
  if (!(await locationProvider.hasPermission())) return { failure: 'locationDenied' };
  return (await locationProvider.getCoordinates()) ?? { failure: 'locationUnavailable' };
}

import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import pTimeout from 'p-timeout';

import type { Coordinates } from '../domain/coordinates';
import { MS_PER_HOUR, MS_PER_SECOND } from '../domain/timeUnits';
import type { LocationProvider } from '../ports/LocationProvider';

/** `getCurrentPositionAsync` has no timeout option and can stay pending indefinitely. */
const POSITION_TIMEOUT_MS = 15 * MS_PER_SECOND;
const POSITION_MAX_AGE_MS = MS_PER_HOUR;

export class ExpoLocationProvider implements LocationProvider {
  async hasPermission(): Promise<boolean> {
    return (await getForegroundPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<boolean> {
    return (await requestForegroundPermissionsAsync()).granted;
  }

  async getCoordinates(): Promise<Coordinates | null> {
    try {
      const { coords } = await pTimeout(readPosition(), { milliseconds: POSITION_TIMEOUT_MS });
      return { latitude: coords.latitude, longitude: coords.longitude };
    } catch {
      // Both platforms reject when location services are off or cannot determine a position.
      return null;
    }
  }
}

async function readPosition(): Promise<LocationObject> {
  return (
    (await getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
    getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false })
  );
}

import type { WeatherReading } from '../../src/schemas/weatherSnapshot';
import { LAST_FETCH_VALUE } from '../../src/services/weather/weatherValues';
import { FakeLocationProvider } from '../../test/fakes/FakeLocationProvider';
import {
  FakeWeatherSource,
  PRESSURE_DROP_READING,
  STEADY_READING,
} from '../../test/fakes/FakeWeatherSource';
import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createWeatherModule({
  host,
  storage,
}: DevEnvironment): DevModule<'weatherSource' | 'locationProvider'> {
  const weatherSource = new FakeWeatherSource();
  const locationProvider = new FakeLocationProvider();
  // The fake is recreated on reload, which must not revoke a permission that the app was given.
  locationProvider.permission = 'granted';

  /** Also clears the hourly limit, so that the restarted app fetches `reading` at once. */
  function setReading(reading: WeatherReading | null): Promise<void> {
    return host.restartApp(async () => {
      weatherSource.reading = reading;
      const keys = await storage.getAllKeys();
      for (const key of keys) {
        if (key.endsWith(LAST_FETCH_VALUE.name)) await storage.removeItem(key);
      }
    });
  }

  function setPermission(permission: 'granted' | 'denied'): void {
    locationProvider.permission = permission;
  }

  return {
    adapters: { weatherSource, locationProvider },
    controlGroups: [
      {
        title: 'Weather',
        controls: [
          { label: 'Pressure drop', run: () => setReading(PRESSURE_DROP_READING) },
          { label: 'Steady pressure', run: () => setReading(STEADY_READING) },
          { label: 'Weather failure', run: () => setReading(null) },
          { label: 'Deny location', run: () => setPermission('denied') },
          { label: 'Allow location', run: () => setPermission('granted') },
        ],
      },
    ],
  };
}

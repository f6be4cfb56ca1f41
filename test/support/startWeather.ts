import type { Adapters } from '../../src/ports/Adapters';
import { ProfileService } from '../../src/services/ProfileService';
import { createUserContext } from '../../src/services/userContext';
import { WeatherService } from '../../src/services/weather/WeatherService';

import { TEST_UID } from './builders';
import { flushTasks } from './startDevice';

/** Starts the service without React, and runs a fetch that is due. Needs installFakeTime(). */
export async function startWeatherService(phone: Adapters) {
  const context = createUserContext(phone, TEST_UID);
  const profile = new ProfileService(context);
  const weather = new WeatherService(context, profile);
  await weather.start();
  await flushTasks();
  return { context, profile, weather };
}

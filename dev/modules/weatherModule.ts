import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createWeatherModule(
  _environment: DevEnvironment,
): DevModule<'weatherSource' | 'locationProvider'> {
  return { adapters: {} as never, controlGroups: [] };
}

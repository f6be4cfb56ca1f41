import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createFirebaseModule(
  _environment: DevEnvironment,
): DevModule<'authClient' | 'cloudStore'> {
  return { adapters: {} as never, controlGroups: [] };
}

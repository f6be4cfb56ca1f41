import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createReminderModule(_environment: DevEnvironment): DevModule<'notifier'> {
  return { adapters: {} as never, controlGroups: [] };
}

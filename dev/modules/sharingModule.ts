import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createSharingModule(_environment: DevEnvironment): DevModule<'documentSharer'> {
  return { adapters: {} as never, controlGroups: [] };
}

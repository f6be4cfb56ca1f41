import type { EmulatorSuite } from '../scripts/emulatorSuites';
import type { Adapters } from '../src/ports/Adapters';

import type { AppHost } from './AppHost';
import type { DevControlGroup } from './panel/DevControl';

export interface DevEnvironment extends Pick<Adapters, 'clock' | 'storage' | 'lifecycle'> {
  host: AppHost;
  emulators: EmulatorSuite;
}

/** One area's adapters for the dev entry, with the panel controls that drive them. */
export interface DevModule<Name extends keyof Adapters> {
  adapters: Pick<Adapters, Name>;
  controlGroups: DevControlGroup[];
  /** Awaited before the app is first mounted. */
  restoreState?: () => Promise<void>;
}

import type { DeviceStore } from '../../stores/deviceStore';
import type { UserContext } from '../userContext';

import type { CommandQueue } from './CommandQueue';
import type { PairedDeviceTracker } from './PairedDeviceTracker';

export interface DeviceContext extends UserContext {
  store: DeviceStore;
  commandQueue: CommandQueue;
  pairedDeviceTracker: PairedDeviceTracker;
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiscoveredDevice } from '../ports/DeviceLink';
import type { BluetoothState } from '../schemas/deviceProtocol';

export type ScanProblem =
  Exclude<BluetoothState, 'ready'> | 'locationOff' | 'scanFailed' | 'noDevices';

export type PairingStep =
  | { kind: 'intro' | 'requestingPermission' | 'scanning' | 'scanFinished' }
  | { kind: 'scanProblem'; problem: ScanProblem; code?: string }
  | { kind: 'connecting'; bluetoothId: string }
  /** `code` is null if the unit answered but its record could not be saved. */
  | { kind: 'connectFailed'; bluetoothId: string; code: string | null };

interface PairingState {
  step: PairingStep;
  devices: readonly DiscoveredDevice[];
}

export function createPairingStore(): StoreApi<PairingState> {
  return createStore<PairingState>(() => ({ step: { kind: 'intro' }, devices: [] }));
}

import type { BleManager, State } from 'react-native-ble-plx';

import { ListenerSet } from '../../ports/subscription';
import type { BluetoothState } from '../../schemas/deviceProtocol';

import type { BluetoothPermissions } from './bluetoothPermissions';

/** Null marks a transient state. iOS stays in `Unknown` while its permission prompt is open. */
const BLUETOOTH_STATES: Record<`${State}`, BluetoothState | null> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
  Unknown: null,
  Resetting: null,
};

/** The phone's Bluetooth radio: its permissions, its state and the lazily created manager. */
export class BleRadio {
  /** Silent until the manager exists, so that subscribing never triggers the iOS prompt. */
  readonly stateListeners = new ListenerSet<BluetoothState>();
  private manager: BleManager | null = null;

  constructor(
    private readonly createManager: () => BleManager,
    private readonly permissions: BluetoothPermissions,
  ) {}

  /** The first call shows the iOS permission prompt. */
  getManager(): BleManager {
    if (!this.manager) {
      this.manager = this.createManager();
      this.manager.onStateChange((managerState) => {
        const state = BLUETOOTH_STATES[managerState];
        if (state) this.stateListeners.emit(state);
      });
    }
    return this.manager;
  }

  async requestPermission(): Promise<BluetoothState> {
    await this.permissions.requestPermissions();
    return this.getState();
  }

  /** Waits until a transient state has ended. */
  async getState(): Promise<BluetoothState> {
    // On Android, the manager's state ignores permissions.
    if (!(await this.permissions.checkPermissions())) return 'unauthorized';
    return new Promise((resolve) => {
      const subscription = this.getManager().onStateChange((managerState) => {
        const state = BLUETOOTH_STATES[managerState];
        if (!state) return;
        subscription.remove();
        resolve(state);
      }, true);
    });
  }
}

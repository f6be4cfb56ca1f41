import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import type { PairedDevice } from '../../domain/deviceState';
import { ListenerSet } from '../../ports/subscription';
import type { DeviceState, DeviceStore } from '../../stores/deviceStore';
import type { UserContext } from '../userContext';

import { getConfirmedProgramValue, getLastDownloadValue, getStatusValue } from './deviceValues';
import { readPairedDevice } from './pairedDevice';

/** Keeps the store's `paired` equal to the stored records. */
export class PairedDeviceTracker {
  /** Fires after a different unit, or none, has become the paired one. */
  readonly unitChangeListeners = new ListenerSet();
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: UserContext,
    private readonly store: DeviceStore,
  ) {}

  reloadPairedDevice(): Promise<PairedDevice | null> {
    return this.mutex.runExclusive(async () => {
      const paired = await readPairedDevice(this.context.records);
      const previous = this.store.getState().paired;
      if (paired?.device.id === previous?.device.id) {
        if (!shallow(paired, previous)) this.store.setState({ paired });
      } else {
        const storedState = paired && (await this.readStoredState(paired.device.id));
        this.store.setState({ ...this.store.getInitialState(), ...storedState, paired });
        this.unitChangeListeners.emit();
      }
      return paired;
    });
  }

  async requirePairedDevice(): Promise<PairedDevice> {
    const paired = await this.reloadPairedDevice();
    if (!paired) throw new Error('No device record has status "paired"');
    return paired;
  }

  private async readStoredState(deviceId: string): Promise<Partial<DeviceState>> {
    const { localValues } = this.context;
    const [status, confirmedProgram, lastDownloadAt] = await Promise.all([
      localValues.readValue(getStatusValue(deviceId)),
      localValues.readValue(getConfirmedProgramValue(deviceId)),
      localValues.readValue(getLastDownloadValue(deviceId)),
    ]);
    return { status, confirmedProgram, lastDownloadAt };
  }
}

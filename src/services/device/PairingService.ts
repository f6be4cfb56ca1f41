import { getDeviceId } from '../../domain/recordIds';
import { buildDefaultTherapySettings } from '../../domain/therapyDefaults';
import { DeviceLinkError, LINK_ERROR_CODES } from '../../ports/DeviceLink';
import type { DeviceIdentity, DeviceStatus } from '../../schemas/deviceProtocol';

import type { DeviceContext } from './deviceContext';
import { getBluetoothIdValue, getStatusValue } from './deviceValues';
import type { SessionRecorder } from './SessionRecorder';
import type { TherapyService } from './TherapyService';

export class PairingService {
  constructor(
    private readonly context: DeviceContext,
    private readonly therapy: TherapyService,
    private readonly recorder: SessionRecorder,
  ) {}

  /** A known serial keeps its record, settings and calibration. Rejects with `DeviceLinkError`. */
  async pairDevice(bluetoothId: string): Promise<void> {
    const { clock, localValues, pairedDeviceTracker, records, userId } = this.context;
    const { serial, firmware, batteryPct } = await this.readUnit(bluetoothId);
    const id = getDeviceId(userId, serial);
    const knownDevice = (await records.listAll('devices')).find((device) => device.id === id);
    const nowMs = clock.getNowMs();

    await localValues.writeValue(getBluetoothIdValue(id), bluetoothId);
    await localValues.writeValue(getStatusValue(id), null);
    // With updatedAt 0, the defaults lose against any settings in the cloud.
    await records.insertMissingRecords('therapySettings', [
      { ...buildDefaultTherapySettings(id), updatedAt: 0 },
    ]);
    // The unit may have been reset since it confirmed the program.
    await records.updateReadings('therapySettings', id, () => ({ syncedToDevice: false }));
    await records.saveRecord('devices', {
      electrodeInstalledAt: nowMs,
      electrodeUsedMinutes: 0,
      ...knownDevice,
      id,
      userId,
      serial,
      firmware,
      pairedAt: nowMs,
      status: 'paired',
      batteryPct,
      batteryUpdatedAt: nowMs,
    });
    await pairedDeviceTracker.reloadPairedDevice();
  }

  /** Sends `stop` first. If that is not confirmed, it unpairs only when `isStopRequired` is false. */
  async unpairDevice({
    isStopRequired,
  }: {
    isStopRequired: boolean;
  }): Promise<'unpaired' | 'stopUnconfirmed'> {
    const { pairedDeviceTracker, records } = this.context;
    const isStopConfirmed = await this.therapy.stopTherapy();
    if (!isStopConfirmed && isStopRequired) return 'stopUnconfirmed';

    await this.recorder.settleAllSessions();
    for (const { id, status } of await records.listAll('devices')) {
      if (status === 'paired')
        await records.updateRecord('devices', id, () => ({ status: 'unpaired' as const }));
    }
    await pairedDeviceTracker.reloadPairedDevice();
    return 'unpaired';
  }

  /** Disconnects afterwards: the lasting connection belongs to `ConnectionService`. */
  private async readUnit(bluetoothId: string): Promise<DeviceIdentity & { batteryPct: number }> {
    const { deviceLink } = this.context;
    const statuses: DeviceStatus[] = [];
    const unsubscribe = deviceLink.subscribeToStatus((status) => statuses.push(status));
    try {
      const identity = await deviceLink.connect(bluetoothId);
      const outcome = await deviceLink.requestStatus();
      const status = statuses.pop();
      if (!status)
        throw new DeviceLinkError('code' in outcome ? outcome.code : LINK_ERROR_CODES.timeout);
      return { ...identity, batteryPct: status.batteryPct };
    } finally {
      unsubscribe();
      await deviceLink.disconnect();
    }
  }
}

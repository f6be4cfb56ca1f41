import { sumElectrodeMinutes } from '../../domain/electrodeLife';
import { getHistoryRange } from '../../domain/historyRange';
import { addDays, getLocalDate } from '../../domain/localDate';
import type { Device } from '../../schemas/device';
import { getToday } from '../currentTime';

import type { DeviceContext } from './deviceContext';

type ElectrodeCounters = Pick<Device, 'electrodeInstalledAt' | 'electrodeUsedMinutes'>;

export class ElectrodeService {
  constructor(private readonly context: DeviceContext) {}

  /** Resolves to the previous counters, which `restoreCounters` takes to undo the reset. */
  async markReplaced(): Promise<ElectrodeCounters> {
    const { clock, pairedDeviceTracker, records } = this.context;
    const { device } = await pairedDeviceTracker.requirePairedDevice();
    await records.updateRecord('devices', device.id, () => ({
      electrodeInstalledAt: clock.getNowMs(),
      electrodeUsedMinutes: 0,
    }));
    return {
      electrodeInstalledAt: device.electrodeInstalledAt,
      electrodeUsedMinutes: device.electrodeUsedMinutes,
    };
  }

  async restoreCounters(counters: ElectrodeCounters): Promise<void> {
    const { device } = await this.context.pairedDeviceTracker.requirePairedDevice();
    await this.context.records.updateRecord('devices', device.id, () => counters);
    await this.recountUsedMinutes();
  }

  /** Takes the larger of the stored count and the log's, so that no download counts twice. */
  async recountUsedMinutes(): Promise<void> {
    const { clock, pairedDeviceTracker, records } = this.context;
    const device = (await pairedDeviceTracker.reloadPairedDevice())?.device;
    if (!device) return;

    // The one-day margins cover UTC offsets; the history range bounds the read.
    const range = getHistoryRange(addDays(getToday(clock), 1));
    const installDate = addDays(getLocalDate(device.electrodeInstalledAt, 0), -1);
    const startDate = installDate > range.startDate ? installDate : range.startDate;
    const sessions = await records.listInRange('therapySessions', { ...range, startDate });
    const loggedMinutes = sumElectrodeMinutes(sessions, device);
    if (loggedMinutes <= device.electrodeUsedMinutes) return;

    await records.updateReadings('devices', device.id, (stored) =>
      stored.electrodeInstalledAt === device.electrodeInstalledAt
        ? { electrodeUsedMinutes: loggedMinutes }
        : {},
    );
  }
}

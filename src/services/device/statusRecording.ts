import { isSameStatus, toStatusSnapshot } from '../../domain/statusSnapshot';
import type { DeviceStatus } from '../../schemas/deviceProtocol';
import type { StatusSnapshot } from '../../schemas/statusSnapshot';
import { runInBackground } from '../backgroundTask';

import type { DeviceContext } from './deviceContext';
import { getStatusValue } from './deviceValues';

/** Puts `status` in the store. Storage is written only when more than the countdown changed. */
export function recordStatus(context: DeviceContext, status: DeviceStatus): StatusSnapshot {
  const { clock, store } = context;
  const { status: previous, connection } = store.getState();
  const snapshot = toStatusSnapshot(status, clock.getNowMs(), previous);
  store.setState({ status: snapshot });
  if (!previous || !isSameStatus(snapshot, previous) || connection !== 'connected') {
    runInBackground(context, 'device.saveStatus', saveStatus(context));
  }
  return snapshot;
}

/** Stores the latest status and its battery reading. */
export async function saveStatus({ localValues, records, store }: DeviceContext): Promise<void> {
  const { paired, status } = store.getState();
  if (!paired || !status) return;
  const readings = {
    batteryPct: status.batteryPct,
    batteryUpdatedAt: status.receivedAt,
    firmware: status.firmware,
  };
  await localValues.writeValue(getStatusValue(paired.device.id), status);
  await records.updateReadings('devices', paired.device.id, () => readings);
}

/** Marks the device's state as unknown, so that Stop is offered, also after a restart. */
export async function clearStatus({ localValues, store }: DeviceContext): Promise<void> {
  const { paired } = store.getState();
  store.setState({ status: null });
  if (paired) await localValues.writeValue(getStatusValue(paired.device.id), null);
}

import { greatest } from 'd3-array';

import type { PairedDevice } from '../../domain/deviceState';
import { buildDefaultTherapySettings } from '../../domain/therapyDefaults';
import type { RecordRepository } from '../../repositories/RecordRepository';
import type { TableName } from '../../schemas/tables';

export const PAIRED_DEVICE_TABLES: readonly TableName[] = [
  'devices',
  'therapySettings',
  'calibrations',
];

/** If two phones paired different units while offline, the unit paired last is the paired one. */
export async function readPairedDevice(records: RecordRepository): Promise<PairedDevice | null> {
  const [devices, allSettings, calibrations] = await Promise.all([
    records.listAll('devices'),
    records.listAll('therapySettings'),
    records.listAll('calibrations'),
  ]);
  const device = greatest(
    devices.filter(({ status }) => status === 'paired'),
    ({ pairedAt }) => pairedAt,
  );
  if (!device) return null;

  const calibration = greatest(
    calibrations.filter(({ deviceId, result }) => deviceId === device.id && result === 'success'),
    ({ createdAt }) => createdAt,
  );
  const settings = allSettings.find(({ deviceId }) => deviceId === device.id);
  return {
    device,
    settings: settings ?? { ...buildDefaultTherapySettings(device.id), updatedAt: 0 },
    calibration: calibration ?? null,
  };
}

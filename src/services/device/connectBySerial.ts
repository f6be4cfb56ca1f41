import pTimeout from 'p-timeout';

import { type DeviceLink, DeviceLinkError } from '../../ports/DeviceLink';

/** Android refuses a sixth scan within 30 seconds. */
const SCAN_TIMEOUT_MS = 8000;

interface UnitSearch {
  serial: string;
  knownBluetoothId: string | null;
  isScanAllowed: boolean;
  signal: AbortSignal;
}

/** Resolves to the Bluetooth id of the connected unit, or null if it was not found. */
export async function connectBySerial(
  link: DeviceLink,
  search: UnitSearch,
): Promise<string | null> {
  const triedIds = new Set<string>();
  let bluetoothId = search.knownBluetoothId ?? (await scanForUnit(link, triedIds, search.signal));
  while (bluetoothId !== null && !search.signal.aborted) {
    if (await connectIfSerialMatches(link, bluetoothId, search.serial)) return bluetoothId;
    if (!search.isScanAllowed || search.signal.aborted) return null;
    triedIds.add(bluetoothId);
    bluetoothId = await scanForUnit(link, triedIds, search.signal);
  }
  return null;
}

async function connectIfSerialMatches(
  link: DeviceLink,
  bluetoothId: string,
  serial: string,
): Promise<boolean> {
  try {
    if ((await link.connect(bluetoothId)).serial === serial) return true;
    await link.disconnect();
  } catch (error) {
    if (!(error instanceof DeviceLinkError)) throw error;
  }
  return false;
}

async function scanForUnit(
  link: DeviceLink,
  excludedIds: ReadonlySet<string>,
  signal: AbortSignal,
): Promise<string | null> {
  if (signal.aborted) return null;
  let stopScan: (() => void) | undefined;
  const discovery = new Promise<string | null>((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
    stopScan = link.startScan(
      ({ bluetoothId }) => {
        if (!excludedIds.has(bluetoothId)) resolve(bluetoothId);
      },
      () => resolve(null),
    );
  });
  try {
    return await pTimeout(discovery, { milliseconds: SCAN_TIMEOUT_MS, fallback: () => null });
  } finally {
    stopScan?.();
  }
}

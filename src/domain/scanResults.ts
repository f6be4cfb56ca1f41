import { max } from 'd3-array';

const STRONG_SIGNAL_DBM = -65;
const MEDIUM_SIGNAL_DBM = -80;

export type SignalStrength = 'strong' | 'medium' | 'weak' | 'unknown';

interface ScanResult {
  bluetoothId: string;
  name: string | null;
  rssi: number | null;
}

export function getSignalStrength(rssi: number | null): SignalStrength {
  if (rssi === null) return 'unknown';
  if (rssi >= STRONG_SIGNAL_DBM) return 'strong';
  return rssi >= MEDIUM_SIGNAL_DBM ? 'medium' : 'weak';
}

/**
 * Keeps the order of discovery and each unit's highest `rssi`, so that rows neither move nor
 * flicker. Returns `results` itself if `report` changes nothing.
 */
export function mergeScanResult(
  results: readonly ScanResult[],
  report: ScanResult,
): readonly ScanResult[] {
  const known = results.find(({ bluetoothId }) => bluetoothId === report.bluetoothId);
  if (!known) return [...results, report];

  const name = report.name ?? known.name;
  const rssi = max([known, report], (result) => result.rssi) ?? null;
  if (name === known.name && rssi === known.rssi) return results;
  return results.map((result) => (result === known ? { ...known, name, rssi } : result));
}

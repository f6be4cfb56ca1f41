import type { Device, ScanMode } from 'react-native-ble-plx';

import type { DeviceLinkError, DiscoveredDevice } from '../../ports/DeviceLink';
import type { Unsubscribe } from '../../ports/subscription';

import { toLinkError } from './bleErrors';
import type { BleRadio } from './BleRadio';
import { THERAPY_SERVICE_UUID } from './uuids';

const LOW_LATENCY_SCAN_MODE: ScanMode.LowLatency = 2;
/** What both platforms report when they have no reading. */
const UNAVAILABLE_RSSI = 127;

interface ScanListener {
  onDevice: (device: DiscoveredDevice) => void;
  onError: (error: DeviceLinkError) => void;
}

/** Shares the manager's single native scan among overlapping callers. */
export class BleScanner {
  private readonly listeners = new Set<ScanListener>();

  constructor(private readonly radio: BleRadio) {}

  startScan(listener: ScanListener): Unsubscribe {
    this.listeners.add(listener);
    if (this.listeners.size === 1) this.startNativeScan();
    return () => {
      if (this.listeners.delete(listener) && this.listeners.size === 0) this.stopNativeScan();
    };
  }

  private startNativeScan(): void {
    this.radio
      .getManager()
      .startDeviceScan(
        [THERAPY_SERVICE_UUID],
        // Without duplicates, iOS would not report a known unit to a caller that joins later.
        { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE },
        (error, device) => (device ? this.reportDevice(device) : this.failScans(error)),
      )
      .catch((error: unknown) => this.failScans(error));
  }

  private stopNativeScan(): void {
    // A rejection means that no scan is running.
    this.radio
      .getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  private reportDevice({ id, localName, name, rssi }: Device): void {
    const device = {
      bluetoothId: id,
      // `name` may come from the system's cache; `localName` is the advertised one.
      name: localName ?? name,
      rssi: rssi === UNAVAILABLE_RSSI ? null : rssi,
    };
    for (const { onDevice } of [...this.listeners]) onDevice(device);
  }

  private failScans(error: unknown): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    this.stopNativeScan();
    for (const { onError } of listeners) onError(toLinkError(error));
  }
}

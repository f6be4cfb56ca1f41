import { mergeScanResult } from '../../domain/scanResults';
import type { Adapters } from '../../ports/Adapters';
import { DeviceLinkError, LINK_ERROR_CODES } from '../../ports/DeviceLink';
import type { Unsubscribe } from '../../ports/subscription';
import type { BluetoothState } from '../../schemas/deviceProtocol';
import { createPairingStore, type PairingStep } from '../../stores/pairingStore';
import { runInBackground } from '../backgroundTask';
import type { PairingService } from '../device/PairingService';

/** Long enough that repeated scans stay below Android's limit of five starts in 30 seconds. */
const SCAN_DURATION_MS = 15_000;

/** Leads from the permission request through a scan to a paired unit. */
export class PairingFlow {
  readonly store = createPairingStore();
  /** Null unless the flow is started. */
  private subscriptions: Unsubscribe[] | null = null;
  private stopLinkScan: Unsubscribe | null = null;
  private scanTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Pick<Adapters, 'crashReporter' | 'deviceLink' | 'lifecycle'>,
    private readonly pairing: Pick<PairingService, 'pairDevice'>,
  ) {}

  /** May follow `dispose`, and then resumes the scan that was interrupted. */
  start(): void {
    const { deviceLink, lifecycle } = this.context;
    this.subscriptions = [
      deviceLink.subscribeToBluetoothState((state) => this.handleBluetoothState(state)),
      lifecycle.subscribeToForeground(() => this.resumeScan()),
      lifecycle.subscribeToBackground(() => this.stopScan()),
    ];
    this.resumeScan();
  }

  dispose(): void {
    this.subscriptions?.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = null;
    this.stopScan();
  }

  /** Shows the system's Bluetooth prompt if it is needed, then starts with an empty list. */
  async requestScan(): Promise<void> {
    this.setStep({ kind: 'requestingPermission' });
    this.store.setState({ devices: [] });
    try {
      this.scanIfReady(await this.context.deviceLink.requestPermission());
    } catch (error) {
      this.setStep({ kind: 'scanProblem', problem: 'scanFailed' });
      throw error;
    }
  }

  async pairDevice(bluetoothId: string): Promise<void> {
    if (this.isAtStep('connecting')) return;
    this.setStep({ kind: 'connecting', bluetoothId });
    try {
      await this.pairing.pairDevice(bluetoothId);
    } catch (error) {
      const code = error instanceof DeviceLinkError ? error.code : null;
      this.setStep({ kind: 'connectFailed', bluetoothId, code });
      if (code === null) throw error;
    }
  }

  private handleBluetoothState(bluetoothState: BluetoothState): void {
    if (!this.isAtStep('intro', 'requestingPermission', 'connecting')) {
      this.scanIfReady(bluetoothState);
    }
  }

  /** Reads the state without a prompt: the user may have changed it in the system settings. */
  private resumeScan(): void {
    if (!this.isAtStep('scanning', 'scanProblem')) return;
    runInBackground(
      this.context,
      'pairing.resumeScan',
      this.context.deviceLink.getBluetoothState().then((state) => this.handleBluetoothState(state)),
    );
  }

  private scanIfReady(bluetoothState: BluetoothState): void {
    if (bluetoothState !== 'ready') {
      this.setStep({ kind: 'scanProblem', problem: bluetoothState });
      return;
    }
    this.setStep({ kind: 'scanning' });
    if (!this.subscriptions) return;
    this.scanTimer = setTimeout(() => this.finishScan(), SCAN_DURATION_MS);
    this.stopLinkScan = this.context.deviceLink.startScan(
      (device) => {
        this.store.setState(({ devices }) => ({ devices: mergeScanResult(devices, device) }));
      },
      (error) => this.handleScanError(error),
    );
  }

  private finishScan(): void {
    const hasDevices = this.store.getState().devices.length > 0;
    this.setStep(
      hasDevices ? { kind: 'scanFinished' } : { kind: 'scanProblem', problem: 'noDevices' },
    );
  }

  private handleScanError({ code }: DeviceLinkError): void {
    this.setStep(
      code === LINK_ERROR_CODES.locationOff
        ? { kind: 'scanProblem', problem: 'locationOff' }
        : { kind: 'scanProblem', problem: 'scanFailed', code },
    );
  }

  private stopScan(): void {
    clearTimeout(this.scanTimer);
    this.stopLinkScan?.();
    this.stopLinkScan = null;
  }

  private isAtStep(...kinds: PairingStep['kind'][]): boolean {
    return kinds.includes(this.store.getState().step.kind);
  }

  /** Every change of step ends the running scan. */
  private setStep(step: PairingStep): void {
    this.stopScan();
    this.store.setState({ step });
  }
}

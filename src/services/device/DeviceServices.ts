import { getDeadline } from '../../domain/statusSnapshot';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import type { Unsubscribe } from '../../ports/subscription';
import type { DeviceStatus } from '../../schemas/deviceProtocol';
import { createDeviceStore } from '../../stores/deviceStore';
import { runInBackground } from '../backgroundTask';
import type { UserContext } from '../userContext';

import { CalibrationService } from './CalibrationService';
import { CommandQueue } from './CommandQueue';
import { ConnectionService } from './ConnectionService';
import type { DeviceContext } from './deviceContext';
import { ElectrodeService } from './ElectrodeService';
import { IntensityService } from './IntensityService';
import { LogDownloader } from './LogDownloader';
import { PAIRED_DEVICE_TABLES } from './pairedDevice';
import { PairedDeviceTracker } from './PairedDeviceTracker';
import { PairingService } from './PairingService';
import { SessionReader } from './SessionReader';
import { SessionRecorder } from './SessionRecorder';
import { recordStatus, saveStatus } from './statusRecording';
import { TherapyService } from './TherapyService';
import { TherapySettingsService } from './TherapySettingsService';

/** Creates the device's services and routes link, lifecycle and record events to them. */
export class DeviceServices {
  readonly store = createDeviceStore();
  readonly connection: ConnectionService;
  readonly pairing: PairingService;
  readonly calibration: CalibrationService;
  readonly therapy: TherapyService;
  readonly intensity: IntensityService;
  readonly settings: TherapySettingsService;
  readonly electrode: ElectrodeService;
  readonly sessions: SessionReader;
  readonly recorder: SessionRecorder;
  private readonly downloader: LogDownloader;
  private readonly context: DeviceContext;
  private subscriptions: Unsubscribe[] = [];

  constructor(userContext: UserContext) {
    const context = {
      ...userContext,
      store: this.store,
      commandQueue: new CommandQueue(userContext.deviceLink, this.store),
      pairedDeviceTracker: new PairedDeviceTracker(userContext, this.store),
    };
    this.context = context;
    this.connection = new ConnectionService(context);
    this.intensity = new IntensityService(context, this.connection);
    this.therapy = new TherapyService(context, this.connection, this.intensity);
    this.calibration = new CalibrationService(context, this.intensity);
    this.settings = new TherapySettingsService(context);
    this.electrode = new ElectrodeService(context);
    this.sessions = new SessionReader(context);
    this.recorder = new SessionRecorder(context);
    this.pairing = new PairingService(context, this.therapy, this.recorder);
    this.downloader = new LogDownloader(context, this.recorder, this.electrode);
  }

  /** Resolves once the stored state is loaded. The connection continues in the background. */
  async start(): Promise<void> {
    const { crashReporter, deviceLink, lifecycle, pairedDeviceTracker, records } = this.context;
    await pairedDeviceTracker.reloadPairedDevice();
    // A failed write must not keep the user from reaching Stop.
    await this.recorder.restoreActiveSession().catch((error: unknown) => {
      crashReporter.reportError(error, 'device.restoreSession');
    });

    const maintenanceTimer = setInterval(() => this.handleMinuteTick(), MS_PER_MINUTE);
    this.subscriptions = [
      () => clearInterval(maintenanceTimer),
      deviceLink.subscribeToStatus((status) => this.connection.handleStatus(status)),
      // Timers stop in the background, so a status is also a chance to send a new UTC offset.
      deviceLink.subscribeToStatus(() => this.settings.requestWrite()),
      deviceLink.subscribeToLinkLoss(() => this.connection.handleLinkLoss()),
      deviceLink.subscribeToBluetoothState((state) => this.connection.handleBluetoothState(state)),
      this.connection.statusListeners.subscribe((status) => this.handleStatus(status)),
      this.connection.connectListeners.subscribe(() => this.handleConnect()),
      this.connection.linkLossListeners.subscribe(() => this.handleLinkLoss()),
      pairedDeviceTracker.unitChangeListeners.subscribe(() => this.handleUnitChange()),
      lifecycle.subscribeToForeground(() => this.handleForeground()),
      lifecycle.subscribeToBackground(() => this.handleBackground()),
      records.subscribeToChanges((table) => {
        if (PAIRED_DEVICE_TABLES.includes(table)) this.runTask('reload', this.handleRecordChange());
      }),
    ];
    this.connection.connectNow();
  }

  /** Disconnects without sending `stop`. */
  async dispose(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.calibration.dispose();
    await this.connection.dispose();
  }

  private handleStatus(status: DeviceStatus): void {
    const { status: previous, pendingCommandName } = this.store.getState();
    const snapshot = recordStatus(this.context, status);
    // The recorder reads pendingCommandName, which the therapy service then clears.
    this.runTask('recordSession', this.recorder.handleStatus(snapshot));
    this.therapy.handleStatus(snapshot);
    this.runTask('checkLevel', this.intensity.checkReportedLevel());
    const mayHaveEndedSession =
      previous === null ||
      pendingCommandName === 'stop' ||
      (previous.endsAt !== null && previous.endsAt !== snapshot.endsAt);
    if (mayHaveEndedSession) this.downloader.requestDownload();
  }

  private handleConnect(): void {
    this.runTask('writeSettings', this.settings.handleConnect());
    this.downloader.requestDownload();
  }

  private handleLinkLoss(): void {
    this.runTask('abortCalibration', this.calibration.abortCalibration('linkLost'));
    this.runTask('recordSession', this.recorder.handleLinkLoss());
    this.runTask('saveStatus', saveStatus(this.context));
  }

  private handleUnitChange(): void {
    this.intensity.handleUnitChange();
    this.runTask('connect', this.connection.handleUnitChange());
  }

  private handleBackground(): void {
    // A suspended app would send a queued command when it resumes, possibly hours after the tap.
    this.context.commandQueue.discardQueuedCommands();
    this.runTask('abortCalibration', this.calibration.abortCalibration('background'));
    this.connection.handleBackground();
  }

  private handleForeground(): void {
    this.connection.connectNow();
    this.runTask('refreshStatus', this.connection.refreshStatus());
    this.settings.requestWrite();
    this.downloader.requestDownload();
  }

  /** Recovers from a lost notification, a changed UTC offset and an interrupted download. */
  private handleMinuteTick(): void {
    const deadline = getDeadline(this.store.getState().status);
    if (deadline !== null && deadline < this.context.clock.getNowMs()) {
      this.runTask('refreshStatus', this.connection.refreshStatus());
    }
    this.settings.requestWrite();
    this.downloader.resumeIncompleteDownload();
  }

  private async handleRecordChange(): Promise<void> {
    await this.context.pairedDeviceTracker.reloadPairedDevice();
    this.settings.requestWrite();
    await this.intensity.checkReportedLevel();
  }

  private runTask(name: string, task: Promise<unknown>): void {
    runInBackground(this.context, `device.${name}`, task);
  }
}

import type { Adapters } from '../ports/Adapters';

import { CheckInService } from './checkIn/CheckInService';
import { ReminderService } from './checkIn/ReminderService';
import { DeviceServices } from './device/DeviceServices';
import { HistoryService } from './history/HistoryService';
import { InsightService } from './insights/InsightService';
import { ProfileService } from './ProfileService';
import { ExportService } from './report/ExportService';
import { ReportService } from './report/ReportService';
import { SyncService } from './sync/SyncService';
import { createUserContext, type UserContext } from './userContext';
import { WeatherAdjustmentService } from './weather/WeatherAdjustmentService';
import { WeatherService } from './weather/WeatherService';

/** The services of one signed-in user. They hold all of that user's in-memory state. */
export class UserServices {
  readonly context: UserContext;
  readonly profile: ProfileService;
  readonly device: DeviceServices;
  readonly sync: SyncService;
  readonly history: HistoryService;
  readonly insights: InsightService;
  readonly checkIn: CheckInService;
  readonly reminder: ReminderService;
  readonly weather: WeatherService;
  readonly weatherAdjustment: WeatherAdjustmentService;
  readonly report: ReportService;
  readonly dataExport: ExportService;

  constructor(adapters: Adapters, uid: string) {
    const context = createUserContext(adapters, uid);
    this.context = context;
    this.profile = new ProfileService(context);
    this.device = new DeviceServices(context);
    this.sync = new SyncService(context);
    this.history = new HistoryService(context, this.device, this.sync.store);
    this.insights = new InsightService(this.history);
    this.checkIn = new CheckInService(context);
    this.reminder = new ReminderService(context, this.profile);
    this.weather = new WeatherService(context, this.profile);
    this.weatherAdjustment = new WeatherAdjustmentService(context, this.weather, this.device);
    this.report = new ReportService(context, this.device, this.history, this.insights);
    this.dataExport = new ExportService(context, this.history);
  }

  /** Waits for local storage only. Network and Bluetooth work continues in the background. */
  async start(): Promise<void> {
    await Promise.all([
      this.device.start(),
      this.sync.start(),
      this.reminder.start(),
      this.weather.start(),
    ]);
  }

  async dispose(): Promise<void> {
    await Promise.all([
      this.device.dispose(),
      this.sync.dispose(),
      this.reminder.dispose(),
      this.weather.dispose(),
    ]);
    await this.context.database.close();
  }
}

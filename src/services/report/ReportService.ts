import type { DeviceServices } from '../device/DeviceServices';
import type { HistoryService } from '../history/HistoryService';
import type { InsightService } from '../insights/InsightService';
import type { UserContext } from '../userContext';

export class ReportService {
  constructor(
    readonly context: UserContext,
    readonly device: DeviceServices,
    readonly history: HistoryService,
    readonly insights: InsightService,
  ) {}
}

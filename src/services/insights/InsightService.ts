import { computeInsights, type Insights } from '../../domain/insights';
import type { DateRange } from '../../schemas/primitives';
import type { HistoryService } from '../history/HistoryService';

export class InsightService {
  constructor(private readonly history: HistoryService) {}

  async getInsights(range: DateRange): Promise<Insights> {
    const [entries, therapyMinutesByDate, snapshots] = await Promise.all([
      this.history.listSeverityEntries(range),
      this.history.getDailyValues('therapyMinutes', range),
      this.history.listWeatherSnapshots(range),
    ]);
    return computeInsights({ entries, therapyMinutesByDate, snapshots });
  }
}

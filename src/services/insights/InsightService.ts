import type { HistoryService } from '../history/HistoryService';
import type { UserContext } from '../userContext';

export class InsightService {
  constructor(
    readonly context: UserContext,
    readonly history: HistoryService,
  ) {}
}

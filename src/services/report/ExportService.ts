import { sort, union } from 'd3-array';
import Papa from 'papaparse';

import { METRIC_IDS, METRICS } from '../../domain/metrics';
import { roundToDecimals } from '../../domain/numbers';
import { getText } from '../../locales';
import { getMetricLabel } from '../../locales/formatMetric';
import { getToday } from '../currentTime';
import type { HistoryService } from '../history/HistoryService';
import type { UserContext } from '../userContext';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Exports every stored day as one CSV row. */
export class ExportService {
  constructor(
    private readonly context: UserContext,
    private readonly history: HistoryService,
  ) {}

  /** Resolves to the number of exported days. Nothing is shared if that is 0. */
  async shareExport(): Promise<number> {
    const { clock, documentSharer } = this.context;
    const rows = await this.listRows();
    if (rows.length === 0) return 0;
    const csv = Papa.unparse(
      { fields: listColumnNames(), data: rows },
      { escapeFormulae: FORMULA_PATTERN },
    );
    await documentSharer.shareCsv(`Stillmere-data-${getToday(clock)}.csv`, BYTE_ORDER_MARK + csv);
    return rows.length;
  }

  /** A metric stays a number, so that a negative one is not escaped as a formula. */
  private async listRows(): Promise<(string | number | null)[][]> {
    const [entries, metricColumns] = await Promise.all([
      this.history.listSeverityEntries(),
      Promise.all(METRIC_IDS.map((metricId) => this.history.getDailyValues(metricId))),
    ]);
    const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
    const dates = sort(union(...metricColumns.map((valuesByDate) => valuesByDate.keys())));
    return dates.map((date) => {
      const entry = entriesByDate.get(date);
      const values = metricColumns.map((valuesByDate) => {
        const value = valuesByDate.get(date);
        return value === undefined ? null : roundToDecimals(value, 1);
      });
      return [date, ...values, entry?.triggerTags.join(', ') ?? null, entry?.note ?? null];
    });
  }
}

function listColumnNames(): string[] {
  return [
    getText('report.export.columns.date'),
    ...METRIC_IDS.map((metricId) =>
      getText('report.export.columns.metric', {
        label: getMetricLabel(metricId),
        unit: getText(`report.export.units.${METRICS[metricId].unit}`),
      }),
    ),
    getText('report.export.columns.tags'),
    getText('report.export.columns.note'),
  ];
}

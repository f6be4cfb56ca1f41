import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { DateRange } from '../schemas/primitives';
import type { ReportSummary } from '../services/report/ReportService';

export function useReportSummary(range: DateRange): UseQueryResult<ReportSummary> {
  const { report } = useUserServices();
  return useQuery({
    queryKey: ['reportSummary', range],
    queryFn: () => report.getSummary(range),
    placeholderData: keepPreviousData,
    meta: { tables: ['therapySessions', 'severityEntries', 'sleepNights'] },
  });
}

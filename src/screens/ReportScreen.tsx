import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { BackupNotices } from '../components/backup/BackupNotices';
import { ReportContentsCard } from '../components/report/ReportContentsCard';
import { ReportPeriodCard } from '../components/report/ReportPeriodCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SwitchRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { showToast } from '../components/ui/toast';
import { useUserServices } from '../contexts/ServicesContext';
import { getReportPeriod, type ReportMonthCount } from '../domain/reportPeriod';
import { useToday } from '../hooks/useClockValue';
import { useReportSummary } from '../hooks/useReportSummary';
import { useSyncState } from '../hooks/useSyncState';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function ReportScreen({ navigation }: StackScreenProps<'Report'>): ReactElement {
  const { report } = useUserServices();
  const [monthCount, setMonthCount] = useState<ReportMonthCount>(3);
  const [includesNotes, setIncludesNotes] = useState(false);
  const { range } = getReportPeriod(useToday(), monthCount);
  const summaryQuery = useReportSummary(range);
  const isHistoryPending = useSyncState((state) => state.isHistoryPending);
  const sharing = useMutation({
    mutationFn: () => report.shareReport({ monthCount, includesNotes }),
    onError: () => showToast(getText('report.shareFailed'), { isError: true }),
  });

  return (
    <Screen
      title={getText('report.title')}
      subtitle={getText('report.subtitle')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          icon="share"
          label={getText('report.share')}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      }
    >
      {isHistoryPending && <BackupNotices />}
      <ReportPeriodCard monthCount={monthCount} range={range} onChange={setMonthCount} />
      <QueryContent query={summaryQuery} loadingHeight={210}>
        {(summary) => (
          <>
            <ReportContentsCard summary={summary} />
            <Card>
              <SwitchRow
                icon="edit-3"
                title={getText('report.notes.title')}
                subtitle={getText('report.notes.count', { count: summary.noteCount })}
                isOn={includesNotes}
                onChange={setIncludesNotes}
              />
            </Card>
          </>
        )}
      </QueryContent>
      <Notice tone="primary" icon="lock" message={getText('report.privacy')} />
    </Screen>
  );
}

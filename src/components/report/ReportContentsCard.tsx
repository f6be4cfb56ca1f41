import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { formatMetricValue } from '../../locales/formatMetric';
import type { ReportSummary } from '../../services/report/ReportService';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/ListRow';

const SECTION_ICONS = { therapy: 'zap', severity: 'heart', sleep: 'moon' } as const;

export function ReportContentsCard({ summary }: { summary: ReportSummary }): ReactElement {
  return (
    <Card label={getText('report.contents.label')}>
      {summary.sections.map(({ group, mainMetricId, value, dayCount }) => (
        <InfoRow
          key={group}
          icon={SECTION_ICONS[group]}
          title={getText(`report.document.sections.${group}.title`)}
          subtitle={
            value === null
              ? getText('report.document.labels.empty')
              : getText(`report.contents.${group}`, {
                  value: formatMetricValue(mainMetricId, value),
                  count: dayCount,
                })
          }
        />
      ))}
      <InfoRow
        icon="sliders"
        title={getText('report.contents.settingsTitle')}
        subtitle={getText('report.contents.settings')}
      />
    </Card>
  );
}

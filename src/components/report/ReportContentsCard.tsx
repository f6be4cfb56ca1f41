import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { formatMetricValue } from '../../locales/formatMetric';
import type { ReportSummary } from '../../services/report/ReportService';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

const SECTION_ICONS = { therapy: 'zap', severity: 'heart', sleep: 'moon' } as const;

export function ReportContentsCard({ summary }: { summary: ReportSummary }): ReactElement {
  return (
    <Card label={getText('report.contents.label')}>
      {summary.sections.map(({ group, mainMetricId, value, dayCount }) => (
        <ContentsRow
          key={group}
          icon={SECTION_ICONS[group]}
          title={getText(`report.document.sections.${group}.title`)}
          detail={
            value === null
              ? getText('report.document.labels.empty')
              : getText(`report.contents.${group}`, {
                  value: formatMetricValue(mainMetricId, value),
                  count: dayCount,
                })
          }
        />
      ))}
      <ContentsRow
        icon="sliders"
        title={getText('report.contents.settingsTitle')}
        detail={getText('report.contents.settings')}
      />
    </Card>
  );
}

function ContentsRow({
  icon,
  title,
  detail,
}: {
  icon: IconName;
  title: string;
  detail: string;
}): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconCircle icon={icon} size={40} />
      <View className="flex-1">
        <AppText weight="bold">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REPORT_MONTH_COUNTS, type ReportMonthCount } from '../../domain/reportPeriod';
import { getText } from '../../locales';
import { formatReportRange } from '../../locales/formatTrend';
import type { DateRange } from '../../schemas/primitives';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';

interface ReportPeriodCardProps {
  monthCount: ReportMonthCount;
  range: DateRange;
  onChange: (monthCount: ReportMonthCount) => void;
}

export function ReportPeriodCard({
  monthCount,
  range,
  onChange,
}: ReportPeriodCardProps): ReactElement {
  const label = getText('report.period');
  return (
    <Card label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {REPORT_MONTH_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={getText('report.monthCount', { count })}
            isSelected={count === monthCount}
            onPress={() => onChange(count)}
            className="grow"
          />
        ))}
      </View>
      <AppText variant="secondary" color="textMuted">
        {formatReportRange(range)}
      </AppText>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { buildDayPreview } from '../../domain/dayPreview';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import type { TherapyProgram } from '../../schemas/therapySettings';
import { DayStrip } from '../charts/DayStrip';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const SWATCH_CLASSES = {
  session: 'h-3.5 w-2 bg-primary',
  lowSession: 'h-2 w-2 bg-chartLine',
  night: 'h-3.5 w-3.5 bg-strong',
};

export function DayPreviewCard({ program }: { program: TherapyProgram }): ReactElement {
  const { formatTimeHHmm } = useTimeFormat();
  const { fullLevelSpans, lowLevelSpans, nightSpans, sessionCount } = buildDayPreview(program);
  const summary = getText('therapySettings.preview.summary', {
    sessions: getText('common.sessionCount', { count: sessionCount }),
    minutes: program.sessionMinutes,
  });
  return (
    <Card label={getText('therapySettings.preview.label')}>
      <DayStrip
        label={getText('therapySettings.preview.stripLabel', {
          summary,
          nightStart: formatTimeHHmm(program.nightStart),
          nightEnd: formatTimeHHmm(program.nightEnd),
        })}
        nightSpans={nightSpans}
        sessions={[
          ...fullLevelSpans.map((span) => ({ ...span, appearance: 'full' as const })),
          ...lowLevelSpans.map((span) => ({ ...span, appearance: 'low' as const })),
        ]}
      />
      <View className="gap-1">
        <AppText variant="secondary" weight="bold">
          {summary}
        </AppText>
        <View aria-hidden className="flex-row flex-wrap gap-x-4">
          <LegendItem name="session" />
          {program.sleepMode === 'low' && <LegendItem name="lowSession" />}
          <LegendItem name="night" />
        </View>
      </View>
    </Card>
  );
}

function LegendItem({ name }: { name: keyof typeof SWATCH_CLASSES }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`rounded-sm ${SWATCH_CLASSES[name]}`} />
      <AppText variant="caption" color="textMuted">
        {getText(`therapySettings.preview.legend.${name}`)}
      </AppText>
    </View>
  );
}

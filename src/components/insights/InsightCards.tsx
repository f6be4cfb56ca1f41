import { memo, type ReactElement } from 'react';

import { type Insights, MIN_INSIGHT_ENTRY_COUNT } from '../../domain/insights';
import { useInsights } from '../../hooks/useInsights';
import { getText } from '../../locales';
import { describeInsights } from '../../locales/describeInsights';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryContent } from '../ui/QueryContent';

import { InsightCard } from './InsightCard';

export function InsightCards(): ReactElement {
  const insightsQuery = useInsights();
  return (
    <QueryContent query={insightsQuery} loadingHeight={96}>
      {(insights) => <LoadedInsightCards insights={insights} />}
    </QueryContent>
  );
}

const LoadedInsightCards = memo(function LoadedInsightCards({
  insights,
}: {
  insights: Insights;
}): ReactElement[] {
  return describeInsights(insights).map((description) => (
    <InsightCard key={description.label} description={description}>
      {insights.kind === 'insufficientData' && (
        <ProgressBar
          label={getText('insights.entryProgress', {
            entryCount: insights.entryCount,
            requiredCount: MIN_INSIGHT_ENTRY_COUNT,
          })}
          fraction={insights.entryCount / MIN_INSIGHT_ENTRY_COUNT}
        />
      )}
    </InsightCard>
  ));
});

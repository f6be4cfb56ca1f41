import type { ReactElement } from 'react';

import { type MetricId, METRICS } from '../../domain/metrics';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';

interface ScoreScaleNoteProps {
  metricId: MetricId;
  color: 'chartLabel' | 'textMuted';
}

/** States the direction of the five scores, because a high "Mood" would read as a good one. */
export function ScoreScaleNote({ metricId, color }: ScoreScaleNoteProps): ReactElement | null {
  if (METRICS[metricId].unit !== 'score' || metricId === 'total') return null;
  return (
    <AppText variant="caption" color={color} className="px-1">
      {getText('metrics.scoreScale')}
    </AppText>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { formatMetricParts, formatMetricValue, getMetricLabel } from '../../locales/formatMetric';
import { MAX_SCORE, SCORE_NAMES, type SeverityEntry } from '../../schemas/severityEntry';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardFigure } from '../ui/CardFigure';
import { DetailRow } from '../ui/DetailRow';
import { LinkCard } from '../ui/LinkCard';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusBadge } from '../ui/StatusBadge';

interface DayCheckInCardProps {
  entry: SeverityEntry | null;
  onOpen: () => void;
}

export function DayCheckInCard({ entry, onOpen }: DayCheckInCardProps): ReactElement {
  if (!entry) {
    return (
      <LinkCard
        icon="heart"
        tone="onDark"
        title={getText('dayDetail.checkIn.add')}
        subtitle={getText('dayDetail.checkIn.empty')}
        onPress={onOpen}
      />
    );
  }

  const [total, totalSuffix] = formatMetricParts('total', entry.total);
  return (
    <Card
      label={getText('dayDetail.checkIn.title')}
      accessory={<CardFigure value={total} suffix={totalSuffix} />}
    >
      {SCORE_NAMES.map((name) => (
        <View key={name} className="gap-1">
          <DetailRow label={getMetricLabel(name)} value={formatMetricValue(name, entry[name])} />
          <View aria-hidden>
            <ProgressBar label={getMetricLabel(name)} fraction={entry[name] / MAX_SCORE} />
          </View>
        </View>
      ))}
      <AppText variant="caption" color="textMuted">
        {getText('metrics.scoreScale')}
      </AppText>
      {entry.triggerTags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {entry.triggerTags.map((label) => (
            <StatusBadge key={label} icon="tag" label={label} tone="primary" />
          ))}
        </View>
      )}
      {entry.note !== '' && (
        <View className="rounded-input bg-surfaceInset px-4 py-3">
          <AppText>{entry.note}</AppText>
        </View>
      )}
      <Button
        variant="tonal"
        size="small"
        icon="edit-3"
        label={getText('dayDetail.checkIn.edit')}
        onPress={onOpen}
      />
    </Card>
  );
}

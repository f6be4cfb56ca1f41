import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_USUAL_NIGHT_COUNT, USUAL_NIGHT_COUNT } from '../../domain/usualSleep';
import { getText } from '../../locales';
import { SLEEP_DIMENSIONS } from '../../schemas/sleepNight';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';

import { ICON_BY_DIMENSION } from './dimensionIcons';
import { getDimensionLabel } from './formatSleep';

export function SleepExplanationsCard({ hasUsualSleep }: { hasUsualSleep: boolean }): ReactElement {
  return (
    <Card label={getText('sleep.explanationsTitle')}>
      {SLEEP_DIMENSIONS.map((dimension) => (
        <View key={dimension} accessible className="flex-row items-center gap-3">
          <Icon name={ICON_BY_DIMENSION[dimension]} color="primary" />
          <View className="flex-1">
            <AppText weight="bold">{getDimensionLabel(dimension)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {getText(`sleep.explanations.${dimension}`)}
            </AppText>
          </View>
        </View>
      ))}
      <Notice
        tone="neutral"
        message={getText(hasUsualSleep ? 'sleep.usualExplanation' : 'sleep.usualUnavailable', {
          nightCount: USUAL_NIGHT_COUNT,
          minNightCount: MIN_USUAL_NIGHT_COUNT,
        })}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';

export function ScoreFigure({ value, max }: { value: number; max: number }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1.5">
      <AppText variant="figure">{value}</AppText>
      <AppText variant="subtitle" color="textMuted">
        {getText('metrics.units.score', { max })}
      </AppText>
    </View>
  );
}

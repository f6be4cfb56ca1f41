import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InsightBar } from '../../locales/describeInsights';
import { AppText } from '../ui/AppText';

/** The rest of the row is left for the value. */
const MAX_BAR_WIDTH_PCT = 74;

interface InsightBarRowProps {
  bar: InsightBar;
  /** The fraction of the card's longest bar. */
  maxFraction: number;
  colorClass: 'bg-primary' | 'bg-accent';
}

export function InsightBarRow({ bar, maxFraction, colorClass }: InsightBarRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      <AppText variant="secondary" color="textMuted" className="w-[42%] min-w-32">
        {bar.label}
      </AppText>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        {bar.fraction > 0 && (
          <View
            className={`h-3 min-w-1 rounded-full ${colorClass}`}
            style={{ width: `${(bar.fraction / maxFraction) * MAX_BAR_WIDTH_PCT}%` }}
          />
        )}
        <AppText weight="extrabold">{bar.valueText}</AppText>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InsightBar } from '../../locales/describeInsights';
import { AppText } from '../ui/AppText';

interface InsightBarRowProps {
  bar: InsightBar;
  /** The fraction of the card's longest bar, which fills its row. */
  maxFraction: number;
  colorClass: 'bg-primary' | 'bg-accent';
}

export function InsightBarRow({ bar, maxFraction, colorClass }: InsightBarRowProps): ReactElement {
  const lengthPct = maxFraction === 0 ? 0 : (bar.fraction / maxFraction) * 100;
  return (
    <View accessible className="flex-row items-center">
      <AppText variant="secondary" color="textMuted" className="mr-2 w-[42%] min-w-32">
        {bar.label}
      </AppText>
      {lengthPct > 0 && (
        <View className={`mr-2 h-3 rounded-full ${colorClass}`} style={{ flexGrow: lengthPct }} />
      )}
      <AppText weight="extrabold" className="min-w-8">
        {bar.valueText}
      </AppText>
      <View style={{ flexGrow: 100 - lengthPct }} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** A large value followed by smaller words, for the `accessory` of a `Card`. */
export function CardFigure({ value, suffix }: { value: string; suffix?: string }): ReactElement {
  return (
    <View accessible className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
      <AppText variant="figure">{value}</AppText>
      <AppText variant="secondary" color="textMuted">
        {suffix}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** A read-only name and value, side by side until they need to wrap. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <AppText color="textMuted" className="shrink">
        {label}
      </AppText>
      <AppText weight="bold" className="shrink">
        {value}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';

import { Card } from './Card';

/** A static skeleton in the place of a card whose data is being read. */
export function LoadingCard({ bodyHeight = 48 }: { bodyHeight?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={getText('common.loading')}>
      <Card>
        <View className="h-4 w-1/3 rounded-full bg-surfaceInset" />
        <View className="rounded-input bg-surfaceInset" style={{ height: bodyHeight }} />
      </Card>
    </View>
  );
}

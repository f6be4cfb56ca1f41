import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';

const ROWS = [
  { name: 'device', icon: 'target' },
  { name: 'settings', icon: 'sliders' },
  { name: 'history', icon: 'bar-chart-2' },
] as const;

export function RestoreContentsCard(): ReactElement {
  return (
    <Card label={getText('backup.restore.contents.label')}>
      {ROWS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <IconCircle icon={icon} size={40} />
          <View className="flex-1">
            <AppText weight="bold">{getText(`backup.restore.contents.${name}.title`)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {getText(`backup.restore.contents.${name}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

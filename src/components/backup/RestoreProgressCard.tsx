import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSyncState } from '../../hooks/useSyncState';
import { getText } from '../../locales';
import { formatPercent } from '../../locales/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

export function RestoreProgressCard(): ReactElement {
  const progress = useSyncState((state) => state.restoreProgress);
  const percent = Math.round(progress * 100);
  const title = getText('backup.restore.running');
  return (
    <Card>
      <View className="items-center gap-2 py-4">
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing size={148} fraction={progress}>
            <Icon name="download-cloud" size={32} color="primary" />
            <AppText variant="figure">{formatPercent(percent)}</AppText>
          </ProgressRing>
        </View>
        <AppText role="heading" variant="heading" className="mt-2 text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {getText('backup.restore.runningMessage')}
        </AppText>
      </View>
    </Card>
  );
}

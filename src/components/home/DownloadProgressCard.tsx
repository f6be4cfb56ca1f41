import type { ReactElement } from 'react';

import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

/** A shorter download ends before its progress could be read. */
const MIN_VISIBLE_RECORD_COUNT = 30;

export function DownloadProgressCard(): ReactElement | null {
  const progress = useDeviceState((state) => state.downloadProgress);
  if (!progress || progress.totalCount < MIN_VISIBLE_RECORD_COUNT) return null;
  const label = getText('home.download.label');
  return (
    <Card label={label}>
      <ProgressBar label={label} fraction={progress.downloadedCount / progress.totalCount} />
      <AppText variant="secondary" color="textMuted">
        {getText('home.download.progress', progress)}
      </AppText>
    </Card>
  );
}

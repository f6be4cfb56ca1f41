import type { ReactElement } from 'react';

import { useSyncState } from '../../hooks/useSyncState';
import { getText } from '../../locales';
import { formatPercent } from '../../locales/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

export function HistoryProgressCard(): ReactElement {
  const progress = useSyncState((state) => state.restoreProgress);
  const label = getText('backup.history.running');
  return (
    <Card
      label={label}
      accessory={<AppText weight="bold">{formatPercent(progress * 100)}</AppText>}
    >
      <ProgressBar label={label} fraction={progress} />
      <AppText variant="secondary" color="textMuted">
        {getText('backup.history.runningMessage')}
      </AppText>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/ListRow';

const ROWS = [
  { name: 'device', icon: 'target' },
  { name: 'settings', icon: 'sliders' },
  { name: 'history', icon: 'bar-chart-2' },
] as const;

export function RestoreContentsCard(): ReactElement {
  return (
    <Card label={getText('backup.restore.contents.label')}>
      {ROWS.map(({ name, icon }) => (
        <InfoRow
          key={name}
          icon={icon}
          title={getText(`backup.restore.contents.${name}.title`)}
          subtitle={getText(`backup.restore.contents.${name}.detail`)}
        />
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { Notice } from '../ui/Notice';

export function StopUnconfirmedNotice(): ReactElement {
  return (
    <Notice
      tone="danger"
      title={getText('device.stopUnconfirmed.title')}
      message={getText('device.stopUnconfirmed.message')}
    />
  );
}

import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';

/** A device or Bluetooth error code in small type, for a `MessageCard`. */
export function ErrorCodeText({ code }: { code?: string | null }): ReactElement | null {
  if (!code) return null;
  return (
    <AppText variant="caption" color="textMuted" className="-mt-4 pb-2 text-center">
      {getText('common.deviceCode', { code })}
    </AppText>
  );
}

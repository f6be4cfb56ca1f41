import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getText } from '../../locales';
import { Notice } from '../ui/Notice';

/** Android's prompt and settings do not use the word "Bluetooth" for this permission. */
export function AndroidPermissionNote(): ReactElement | null {
  if (Platform.OS !== 'android') return null;
  return <Notice tone="neutral" message={getText('pairing.androidPermissionNote')} />;
}

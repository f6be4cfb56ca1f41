import type { ReactElement } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { runInBackground } from '../../services/backgroundTask';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function ConnectionNotice(): ReactElement | null {
  const { context, device } = useUserServices();
  const connection = useDeviceState((state) => state.connection);
  if (connection === 'connected' || connection === 'connecting') return null;

  /** Once the system no longer shows its prompt, only its settings can grant the permission. */
  async function allowBluetooth(): Promise<void> {
    if ((await device.connection.requestPermission()) === 'unauthorized')
      await context.openSystemSettings();
  }

  return (
    <Notice
      tone={connection === 'outOfRange' ? 'primary' : 'warning'}
      icon={connection === 'outOfRange' ? 'radio' : 'bluetooth'}
      title={getText(`home.connectionNotice.${connection}.title`)}
      message={getText(`home.connectionNotice.${connection}.message`)}
    >
      {connection === 'unauthorized' && (
        <Button
          label={getText('home.connectionNotice.allow')}
          onPress={() => runInBackground(context, 'device.requestPermission', allowBluetooth())}
          className="grow"
        />
      )}
    </Notice>
  );
}

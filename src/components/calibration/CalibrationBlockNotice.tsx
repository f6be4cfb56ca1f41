import type { ReactElement } from 'react';

import type { CalibrationBlock } from '../../domain/calibrationBlock';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { ConnectionNotice } from '../home/ConnectionNotice';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const BLOCK_ICONS: Record<CalibrationBlock, IconName> = {
  notConnected: 'radio',
  deviceOff: 'power',
  lowBattery: 'battery-charging',
  electrodeOff: 'zap-off',
};

export function CalibrationBlockNotice({ block }: { block: CalibrationBlock }): ReactElement {
  const isOutOfRange = useDeviceState((state) => state.connection === 'outOfRange');
  // Home's notice covers the phone's own Bluetooth problems, and is empty while connecting.
  if (block === 'notConnected' && !isOutOfRange) return <ConnectionNotice />;
  return (
    <Notice
      tone="warning"
      icon={BLOCK_ICONS[block]}
      title={getText(`calibration.blocks.${block}.title`)}
      message={getText(`calibration.blocks.${block}.message`)}
    />
  );
}

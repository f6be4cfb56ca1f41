import { Fragment, type ReactElement } from 'react';

import { getText } from '../../locales';
import type { DiscoveredDevice } from '../../ports/DeviceLink';
import type { PairingStep } from '../../stores/pairingStore';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

import { DeviceRow } from './DeviceRow';

interface DeviceListProps {
  devices: readonly DiscoveredDevice[];
  step: PairingStep;
  onSelect: (bluetoothId: string) => void;
}

export function DeviceList({ devices, step, onSelect }: DeviceListProps): ReactElement {
  const connectingId = step.kind === 'connecting' ? step.bluetoothId : null;
  return (
    <>
      <Card label={getText('pairing.list.label')} className="pb-5">
        {devices.map((device) => (
          <Fragment key={device.bluetoothId}>
            <DeviceRow
              device={device}
              isConnecting={connectingId === device.bluetoothId}
              isDisabled={connectingId !== null && connectingId !== device.bluetoothId}
              onPress={() => onSelect(device.bluetoothId)}
            />
            {step.kind === 'connectFailed' && step.bluetoothId === device.bluetoothId && (
              <Notice
                tone="danger"
                message={getText(step.code ? 'pairing.connectFailed' : 'common.saveFailed')}
                code={step.code}
              />
            )}
          </Fragment>
        ))}
      </Card>
      {devices.length > 1 && <Notice tone="neutral" message={getText('pairing.list.hint')} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAppServices } from '../../contexts/ServicesContext';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import { getDateAt } from '../../services/currentTime';
import { selectIsConnected } from '../../stores/deviceStore';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { ListRow } from '../ui/ListRow';
import { StatusBadge } from '../ui/StatusBadge';

import { UnpairSheet } from './UnpairSheet';

/** `hasTherapyLinks` needs the routes that exist only once the set-up is complete. */
export function DeviceCard({ hasTherapyLinks }: { hasTherapyLinks: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useAppServices();
  const paired = useDeviceState((state) => state.paired);
  const isConnected = useDeviceState(selectIsConnected);
  const [isUnpairSheetOpen, setIsUnpairSheetOpen] = useState(false);
  if (!paired) return null;
  const { device, settings, calibration } = paired;

  function formatDay(instantMs: number): string {
    const date = getDateAt(clock, instantMs);
    return formatDate(date, 'monthDayYear');
  }

  return (
    <Card
      label={getText('settings.device.label')}
      accessory={
        <StatusBadge
          icon={isConnected ? 'bluetooth' : 'alert-circle'}
          tone={isConnected ? 'success' : 'neutral'}
          label={getText(`settings.device.${isConnected ? 'connected' : 'notConnected'}`)}
        />
      }
    >
      <View className="gap-2 rounded-input bg-surfaceInset px-4 py-3">
        <DetailRow label={getText('settings.device.serial')} value={device.serial} />
        <DetailRow label={getText('settings.device.firmware')} value={device.firmware} />
        <DetailRow label={getText('settings.device.pairedOn')} value={formatDay(device.pairedAt)} />
      </View>
      {hasTherapyLinks && calibration && (
        <>
          <ListRow
            icon="sliders"
            title={getText('settings.device.therapySettings')}
            subtitle={getText('settings.device.therapySummary', {
              pattern: getText(`device.pattern.${settings.pattern}`),
              minutes: settings.sessionMinutes,
            })}
            onPress={() => navigation.navigate('TherapySettings')}
          />
          <ListRow
            icon="target"
            title={getText('settings.device.recalibrate')}
            subtitle={getText('settings.device.lastCalibration', {
              date: formatDay(calibration.createdAt),
            })}
            onPress={() => navigation.navigate('Recalibration')}
          />
        </>
      )}
      <ListRow
        icon="x-circle"
        title={getText('settings.unpair.action')}
        onPress={() => setIsUnpairSheetOpen(true)}
      />
      {isUnpairSheetOpen && <UnpairSheet onClose={() => setIsUnpairSheetOpen(false)} />}
    </Card>
  );
}

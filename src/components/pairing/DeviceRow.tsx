import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getSignalStrength, type SignalStrength } from '../../domain/scanResults';
import { getText } from '../../locales';
import type { DiscoveredDevice } from '../../ports/DeviceLink';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BAR_HEIGHTS = [8, 14, 20];
const FILLED_BAR_COUNTS: Record<SignalStrength, number> = {
  strong: 3,
  medium: 2,
  weak: 1,
  unknown: 0,
};

interface DeviceRowProps {
  device: DiscoveredDevice;
  isConnecting: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DeviceRow({
  device,
  isConnecting,
  isDisabled,
  onPress,
}: DeviceRowProps): ReactElement {
  const { colors } = useTheme();
  const strength = getSignalStrength(device.rssi);
  const name = device.name || getText('pairing.list.unnamed');
  const detail = getText(isConnecting ? 'pairing.list.connecting' : `pairing.signal.${strength}`);
  return (
    <Touchable
      aria-label={`${name}, ${detail}`}
      aria-busy={isConnecting}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-button border-2 p-3 ${isConnecting ? 'border-primary bg-primarySurface' : 'border-border'}`}
    >
      <View className="h-11 w-11 flex-row items-end justify-center gap-[3px] rounded-full bg-primarySurface pb-3">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            className={`w-[5px] rounded-full ${index < FILLED_BAR_COUNTS[strength] ? 'bg-primary' : 'bg-track'}`}
            style={{ height }}
          />
        ))}
      </View>
      <View className="flex-1">
        <AppText weight="bold">{name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      </View>
      {isConnecting ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-right" color="textMuted" />
      )}
    </Touchable>
  );
}

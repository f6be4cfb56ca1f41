import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceState } from '../../hooks/useDeviceState';
import { useLandscape } from '../../hooks/useLandscape';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Landscape } from '../ui/Landscape';

import { SessionCard } from './SessionCard';

export function HomeHero(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { name, partOfDay, hasDarkSky, textColor } = useLandscape();
  const connection = useDeviceState((state) => state.connection);

  return (
    <View
      className="gap-3 overflow-hidden rounded-b-header px-4 pb-4"
      style={{ paddingTop: insets.top + 10 }}
    >
      <Landscape name={name} />
      <View className="flex-row items-center gap-3 px-1">
        <View className="flex-1">
          <AppText
            role="heading"
            variant="title"
            color={textColor}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getText(`home.greeting.${partOfDay}`)}
          </AppText>
          <View accessible aria-live="polite" className="flex-row items-center gap-1.5">
            <Icon
              name={
                connection === 'connected' || connection === 'connecting'
                  ? 'bluetooth'
                  : 'alert-circle'
              }
              size={15}
              color={textColor}
            />
            <AppText variant="subtitle" weight="semibold" color={textColor} className="shrink">
              {getText(`home.connection.${connection}`)}
            </AppText>
          </View>
        </View>
        <IconButton
          icon="sliders"
          label={getText('home.therapySettings')}
          variant={hasDarkSky ? 'onDark' : 'surface'}
          onPress={() => navigation.navigate('TherapySettings')}
        />
      </View>
      <SessionCard />
    </View>
  );
}

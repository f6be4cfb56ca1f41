import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { getText } from '../locales';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Trends: 'bar-chart-2',
  CheckIn: 'edit-3',
  Weather: 'cloud',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      // VoiceOver ignores the tablist and tab roles, and Android throws on tabbar.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = getText(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-primarySurface' : 'bg-surface'}`}
            >
              <Icon name={TAB_ICONS[name]} size={22} color={color} />
            </View>
            <AppText
              variant="compact"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

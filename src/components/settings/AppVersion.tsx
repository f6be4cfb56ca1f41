import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';

export function AppVersion(): ReactElement {
  return (
    <View className="items-center gap-2 py-3">
      <BrandMark size={32} />
      <AppText variant="caption" color="textMuted">
        {getText('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </View>
  );
}

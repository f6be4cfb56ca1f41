import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getText } from '../../locales';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { FocusedStatusBar } from './FocusedStatusBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  action?: { icon: IconName; label: string; onPress: () => void };
}

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      className="z-10 overflow-hidden rounded-b-header bg-headerEnd"
      style={{ paddingTop: insets.top }}
    >
      <FocusedStatusBar isOnDark />
      <BrandGradient />
      <View className="flex-row items-center gap-3 px-5 pb-5 pt-3">
        {onBack && (
          <IconButton
            icon="chevron-left"
            variant="onDark"
            label={getText('common.back')}
            onPress={onBack}
          />
        )}
        <View className="flex-1">
          <AppText role="heading" variant={isNarrow ? 'figure' : 'title'} color="onDark">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="subtitle" color="onDark">
              {subtitle}
            </AppText>
          )}
        </View>
        {action && <IconButton variant="onDark" {...action} />}
      </View>
    </View>
  );
}

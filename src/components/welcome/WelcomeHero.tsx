import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampNumber } from '../../domain/numbers';
import { useLandscape } from '../../hooks/useLandscape';
import { getText } from '../../locales';
import { LANDSCAPE_PALETTES } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Landscape } from '../ui/Landscape';

/** The landscape takes the height that the form leaves, within these limits. */
const FORM_HEIGHT = 444;
const MIN_HEIGHT = 200;
const MAX_HEIGHT = 400;

/** The content that follows overlaps the lower edge. */
export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { name, hasDarkSky, textColor } = useLandscape();
  return (
    <View
      className="-mb-20 overflow-hidden rounded-b-header px-5 pb-24"
      style={{
        minHeight: clampNumber(windowHeight - FORM_HEIGHT, MIN_HEIGHT, MAX_HEIGHT),
        paddingTop: insets.top + 14,
        backgroundColor: LANDSCAPE_PALETTES[name].sky[0],
      }}
    >
      {/* Light text is unreadable on the moon, so a dark sky starts lower. */}
      <View
        className="absolute inset-x-0 bottom-0"
        style={{ top: hasDarkSky ? insets.top + 8 : 0 }}
      >
        <Landscape name={name} />
      </View>
      <View className="flex-row items-center gap-3.5">
        <BrandMark size={64} />
        <View className="flex-1">
          <AppText role="heading" variant="title" color={textColor}>
            {getText('common.appName')}
          </AppText>
          <AppText variant="subtitle" weight="semibold" color={textColor}>
            {getText('welcome.tagline')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANDSCAPE_PALETTES, type LandscapeName } from '../../theme/tokens';

import { FocusedStatusBar } from './FocusedStatusBar';

/** Backs the status bar with the sky's colour, so that scrolled content stays clear of it. */
export function SkyStatusBar({ landscapeName }: { landscapeName: LandscapeName }): ReactElement {
  const insets = useSafeAreaInsets();
  const { sky, hasDarkSky } = LANDSCAPE_PALETTES[landscapeName];
  return (
    <View
      className="absolute inset-x-0 top-0"
      style={{ height: insets.top, backgroundColor: sky[0] }}
    >
      <FocusedStatusBar isOnDark={hasDarkSky} />
    </View>
  );
}

import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useHomeState } from '../../hooks/useHomeState';
import { RADII } from '../../theme/tokens';

import { BatteryChip } from './BatteryChip';
import { ElectrodeChip } from './ElectrodeChip';
import { SessionButtons } from './SessionButtons';
import { SessionCaptions } from './SessionCaptions';
import { SessionRing } from './SessionRing';

/** Below this window height the buttons precede the captions, to keep Stop in view at any text size. */
const SHORT_WINDOW_HEIGHT = 700;

export function SessionCard(): ReactElement {
  const { themeName } = useTheme();
  const { state, canStop } = useHomeState();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View className="overflow-hidden rounded-card border border-border">
      {/* Android draws no blur here; surfaceFrosted alone gives the text its contrast. */}
      <BlurView
        intensity={60}
        tint={themeName}
        style={[StyleSheet.absoluteFill, { borderRadius: RADII.card }]}
      />
      <View className="gap-2.5 bg-surfaceFrosted p-4 pt-3.5">
        <View className="-mb-1.5 flex-row justify-between min-[375px]:-mb-4">
          <BatteryChip />
          <ElectrodeChip />
        </View>
        <View className="pointer-events-none items-center">
          <SessionRing state={state} />
        </View>
        <View className={`gap-2.5 ${isWindowShort ? 'flex-col-reverse' : ''}`}>
          <SessionCaptions state={state} />
          <SessionButtons state={state} canStop={canStop} />
        </View>
      </View>
    </View>
  );
}

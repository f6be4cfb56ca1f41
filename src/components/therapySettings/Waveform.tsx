import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import type { TherapyProgram } from '../../schemas/therapySettings';

const BAR_WIDTH = 3;
const BAR_DELAY_MS = 110;

const BAR_HEIGHTS = {
  standard: [26, 26, 26, 26, 26, 26, 26, 26, 26, 26, 26, 26, 26],
  pulse: [28, 28, 28, 3, 3, 28, 28, 28, 3, 3, 28, 28, 28],
  modulated: [14, 24, 30, 26, 16, 8, 5, 8, 16, 26, 30, 24, 14],
};

const BAR_ANIMATION = {
  animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.78 }] } },
  animationDuration: 1400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

interface WaveformProps {
  pattern: TherapyProgram['pattern'];
  isSelected: boolean;
}

export const Waveform = memo(function Waveform({
  pattern,
  isSelected,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The standard bars move together; with a delay they would look modulated.
  const barDelayMs = pattern === 'standard' ? 0 : BAR_DELAY_MS;
  return (
    <View aria-hidden className="h-8 flex-row items-center gap-[3px]">
      {BAR_HEIGHTS[pattern].map((height, index) => (
        <Animated.View
          key={index}
          style={[
            {
              width: BAR_WIDTH,
              height,
              borderRadius: BAR_WIDTH / 2,
              backgroundColor: isSelected ? colors.primary : colors.textMuted,
            },
            isSelected &&
              !isMotionReduced && { ...BAR_ANIMATION, animationDelay: index * barDelayMs },
          ]}
        />
      ))}
    </View>
  );
});

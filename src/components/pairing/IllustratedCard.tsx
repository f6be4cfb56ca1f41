import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const DRAWING_WIDTH = 320;
const DRAWING_HEIGHT = 160;

interface IllustratedCardProps {
  title: string;
  message: string;
  /** Decorative SVG shapes, in a coordinate system of 320 by 160. */
  children: ReactNode;
}

export function IllustratedCard({ title, message, children }: IllustratedCardProps): ReactElement {
  return (
    <Card>
      <View
        aria-hidden
        className="mt-1 w-full overflow-hidden rounded-input bg-primarySurface"
        style={{ aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
          {children}
        </Svg>
      </View>
      <View className="gap-1 pb-1">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from './tones';

interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A card that stands in place of content: an empty, error, permission or success state. */
export function MessageCard({
  icon,
  tone,
  title,
  message,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 py-4">
        <IconCircle icon={icon} tone={tone} size={72} />
        <AppText role="heading" variant="heading" className="mt-2 text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

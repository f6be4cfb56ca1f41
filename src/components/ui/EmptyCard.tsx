import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyCardProps {
  label: string;
  icon: IconName;
  message: string;
}

/** The empty state of one card among several. `MessageCard` is that of a whole screen. */
export function EmptyCard({ label, icon, message }: EmptyCardProps): ReactElement {
  return (
    <Card label={label}>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone="neutral" size={40} />
        <AppText variant="secondary" color="textMuted" className="flex-1">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="secondary" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

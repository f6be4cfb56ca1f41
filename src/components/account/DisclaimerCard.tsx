import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';

const SECTIONS = [
  { name: 'prescription', icon: 'clipboard', tone: 'primary' },
  { name: 'advice', icon: 'message-circle', tone: 'primary' },
  { name: 'instructions', icon: 'book-open', tone: 'primary' },
  { name: 'emergency', icon: 'phone', tone: 'warning' },
] as const;

export function DisclaimerCard(): ReactElement {
  return (
    <Card>
      {SECTIONS.map(({ name, icon, tone }) => (
        <View key={name} className="gap-2 py-1">
          <View className="flex-row items-center gap-3">
            <IconCircle icon={icon} tone={tone} size={40} />
            <AppText role="heading" variant="heading" className="flex-1">
              {getText(`account.disclaimer.sections.${name}.title`)}
            </AppText>
          </View>
          <AppText color="textMuted">
            {getText(`account.disclaimer.sections.${name}.message`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface NumberedStepsCardProps {
  label: string;
  steps: readonly string[];
}

export function NumberedStepsCard({ label, steps }: NumberedStepsCardProps): ReactElement {
  return (
    <Card label={label}>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-primarySurface">
            <AppText variant="subtitle" weight="extrabold" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1 pt-[5px]">{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

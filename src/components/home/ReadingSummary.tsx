import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

interface ReadingSummaryProps {
  value: string;
  detail: string;
  fraction: number;
  isWarning: boolean;
}

export function ReadingSummary({
  value,
  detail,
  fraction,
  isWarning,
}: ReadingSummaryProps): ReactElement {
  return (
    <View className="gap-3 rounded-card bg-surfaceInset p-5">
      <View>
        <AppText variant="title">{value}</AppText>
        <AppText color="textMuted">{detail}</AppText>
      </View>
      <ProgressBar label={value} fraction={fraction} color={isWarning ? 'accent' : 'primary'} />
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { CheckInControl } from '../../hooks/useCheckInForm';
import { getText } from '../../locales';
import { MAX_SCORE, type ScoreName } from '../../schemas/severityEntry';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Slider } from '../ui/Slider';

import { getErrorText } from './getErrorText';

interface ScoreCardProps {
  control: CheckInControl;
  name: ScoreName;
}

export function ScoreCard({ control, name }: ScoreCardProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [previewScore, setPreviewScore] = useState<number | null>(null);
  const label = getText(`metrics.labels.${name}`);
  const score = previewScore ?? value;

  return (
    <Card>
      <View className="-my-1 gap-0.5">
        <View className="min-h-8 flex-row items-center justify-between gap-3">
          <AppText role="heading" variant="heading" className="shrink">
            {label}
          </AppText>
          {score === null ? (
            <AppText aria-hidden variant="compact" color="textMuted">
              {getText('checkIn.scoreHint')}
            </AppText>
          ) : (
            <AppText aria-hidden variant="figure" color="primary">
              {score}
            </AppText>
          )}
        </View>
        <Slider
          label={label}
          value={value}
          min={0}
          max={MAX_SCORE}
          onChange={onChange}
          onPreview={setPreviewScore}
        />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <AppText variant="caption" color="textMuted" className="shrink">
            {getText(`checkIn.anchors.${name}.min`)}
          </AppText>
          <AppText variant="caption" color="textMuted" className="shrink grow text-right">
            {getText(`checkIn.anchors.${name}.max`)}
          </AppText>
        </View>
      </View>
      {error && <FieldError message={getErrorText(error)} />}
    </Card>
  );
}

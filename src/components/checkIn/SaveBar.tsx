import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { computeSeverityTotal } from '../../domain/checkIn';
import type { CheckInControl } from '../../hooks/useCheckInForm';
import { getText } from '../../locales';
import { MAX_SCORE, SCORE_NAMES } from '../../schemas/severityEntry';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardFigure } from '../ui/CardFigure';

interface SaveBarProps {
  control: CheckInControl;
  isSaving: boolean;
  onSave: () => void;
}

export function SaveBar({ control, isSaving, onSave }: SaveBarProps): ReactElement {
  const scores = useWatch({ control, name: SCORE_NAMES }).filter((score) => score !== null);
  const { label, value, max } =
    scores.length === SCORE_NAMES.length
      ? { label: getText('checkIn.severity'), value: computeSeverityTotal(scores), max: MAX_SCORE }
      : { label: getText('checkIn.answered'), value: scores.length, max: SCORE_NAMES.length };

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View accessible className="min-w-20">
        <AppText
          variant="compact"
          weight="extrabold"
          color="textMuted"
          className="uppercase tracking-[0.6px]"
        >
          {label}
        </AppText>
        <CardFigure value={String(value)} suffix={getText('metrics.units.score', { max })} />
      </View>
      <Button
        label={getText('checkIn.save')}
        isBusy={isSaving}
        className="shrink grow"
        onPress={onSave}
      />
    </View>
  );
}

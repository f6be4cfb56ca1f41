import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';
import { MAX_SCORE } from '../../schemas/severityEntry';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardFigure } from '../ui/CardFigure';
import { MessageCard } from '../ui/MessageCard';

interface SavedCheckInProps {
  total: number;
  onDone: () => void;
  onEdit: () => void;
}

export function SavedCheckIn({ total, onDone, onEdit }: SavedCheckInProps): ReactElement {
  const title = getText('checkIn.saved.title');
  useAnnouncement(title);

  return (
    <MessageCard
      icon="check"
      tone="success"
      title={title}
      message={getText('checkIn.saved.message')}
    >
      <View
        accessible
        className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3 rounded-input bg-surfaceInset px-4 py-3"
      >
        <AppText variant="label">{getText('checkIn.severity')}</AppText>
        <CardFigure
          value={String(total)}
          suffix={getText('metrics.units.score', { max: MAX_SCORE })}
        />
      </View>
      <Button label={getText('common.done')} onPress={onDone} />
      <Button variant="link" label={getText('checkIn.saved.edit')} onPress={onEdit} />
    </MessageCard>
  );
}

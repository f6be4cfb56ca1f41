import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { formatDuration, formatPercent } from '../../locales/format';
import type { SleepNight } from '../../schemas/sleepNight';
import { EmptyCard } from '../ui/EmptyCard';
import { LinkCard } from '../ui/LinkCard';

interface DaySleepCardProps {
  night: SleepNight | null;
  isToday: boolean;
  onOpen: () => void;
}

export function DaySleepCard({ night, isToday, onOpen }: DaySleepCardProps): ReactElement {
  const title = getText(`dayDetail.night.${isToday ? 'titleToday' : 'title'}`);
  if (!night) {
    const message = getText(`dayDetail.night.${isToday ? 'emptyToday' : 'empty'}`);
    return <EmptyCard label={title} icon="moon" message={message} />;
  }

  const subtitle = getText('dayDetail.night.summary', {
    duration: formatDuration(night.totalSleepMin),
    efficiency: formatPercent(night.efficiencyPct),
  });
  return <LinkCard icon="moon" title={title} subtitle={subtitle} onPress={onOpen} />;
}

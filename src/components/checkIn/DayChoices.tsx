import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '../../contexts/ServicesContext';
import { useFirstOfferedDate } from '../../hooks/useCheckIn';
import { useToday } from '../../hooks/useClockValue';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import type { LocalDate } from '../../schemas/primitives';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';

export interface DaySelection {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function LateNightDayChoice({ date, onSelectDate }: DaySelection): ReactElement | null {
  const today = useToday();
  const firstOfferedDate = useFirstOfferedDate();
  if (firstOfferedDate === today || date < firstOfferedDate) return null;

  const question = getText('checkIn.lateNightQuestion');
  return (
    <Card>
      <AppText weight="bold">{question}</AppText>
      <SegmentedControl
        label={question}
        options={[
          { value: firstOfferedDate, label: getText('common.yesterday') },
          { value: today, label: getText('common.today') },
        ]}
        value={date}
        onChange={onSelectDate}
      />
    </Card>
  );
}

export function OtherDayDraftNotice({ date, onSelectDate }: DaySelection): ReactElement | null {
  const draftDate = useStore(useUserServices().checkIn.drafts.store, ({ draftsByDate }) =>
    Object.keys(draftsByDate).find((candidateDate) => candidateDate !== date),
  );
  if (draftDate === undefined) return null;

  const values = { date: formatDate(draftDate, 'monthDay') };
  return (
    <Notice tone="warning" icon="edit-3" message={getText('checkIn.draft.otherDay', values)}>
      <Button
        variant="surface"
        size="small"
        label={getText('checkIn.draft.open', values)}
        className="grow"
        onPress={() => onSelectDate(draftDate)}
      />
    </Notice>
  );
}

import { type ReactElement, useState } from 'react';

import { useAppServices } from '../../contexts/ServicesContext';
import { parseTimeHHmm, toTimeHHmm, wrapMinuteOfDay } from '../../domain/timeOfDay';
import { MINUTES_PER_HOUR, NOON_MINUTE } from '../../domain/timeUnits';
import { getText } from '../../locales';
import { formatTimeOfDay } from '../../locales/format';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';

const MINUTE_STEP = 15;

interface TimeSheetProps {
  title: string;
  initialTimeHHmm: string;
  /** Returns the reason why a time cannot be chosen, or null. */
  getErrorMessage?: (timeHHmm: string) => string | null;
  onSave: (timeHHmm: string) => void;
  onClose: () => void;
}

/** Picks a time with large buttons. The platform's wheel needs a drag, which hurts sore hands. */
export function TimeSheet({
  title,
  initialTimeHHmm,
  getErrorMessage,
  onSave,
  onClose,
}: TimeSheetProps): ReactElement {
  const uses24HourClock = useAppServices().clock.uses24HourClock();
  const [minuteOfDay, setMinuteOfDay] = useState(parseTimeHHmm(initialTimeHHmm));
  const timeHHmm = toTimeHHmm(minuteOfDay);
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const errorMessage = getErrorMessage?.(timeHHmm) ?? null;

  function addMinutes(minuteCount: number): void {
    setMinuteOfDay((current) => wrapMinuteOfDay(current + minuteCount));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText
        variant="countdown"
        color="primary"
        className="text-center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatTimeOfDay(minuteOfDay, uses24HourClock)}
      </AppText>
      <Stepper
        label={getText('common.timePicker.hour')}
        valueText={String(uses24HourClock ? hour : hour % 12 || 12)}
        onStep={(direction) => addMinutes(direction * MINUTES_PER_HOUR)}
      />
      <Stepper
        label={getText('common.timePicker.minutes')}
        valueText={timeHHmm.slice(3)}
        onStep={(direction) => addMinutes(direction * MINUTE_STEP)}
      />
      {!uses24HourClock && (
        <SegmentedControl
          label={title}
          options={[
            { value: 0, label: getText('common.timePicker.am') },
            { value: NOON_MINUTE, label: getText('common.timePicker.pm') },
          ]}
          value={minuteOfDay < NOON_MINUTE ? 0 : NOON_MINUTE}
          onChange={(periodStart) => setMinuteOfDay(periodStart + (minuteOfDay % NOON_MINUTE))}
        />
      )}
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Button
        label={getText('common.timePicker.save')}
        isDisabled={errorMessage !== null}
        onPress={() => onSave(timeHHmm)}
      />
    </Sheet>
  );
}

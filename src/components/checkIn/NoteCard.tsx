import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { CheckInControl } from '../../hooks/useCheckInForm';
import { getText } from '../../locales';
import { MAX_NOTE_LENGTH } from '../../schemas/severityEntry';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';

import { getErrorText } from './getErrorText';

export function NoteCard({ control }: { control: CheckInControl }): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'note' });
  // The schema counts code points, not UTF-16 units.
  const { length } = [...value];

  return (
    <Card>
      <TextField
        multiline
        label={getText('checkIn.note.label')}
        placeholder={getText('checkIn.note.placeholder')}
        value={value}
        onChangeText={onChange}
        errorMessage={error && getErrorText(error)}
      />
      <AppText
        variant="caption"
        color={length > MAX_NOTE_LENGTH ? 'danger' : 'textMuted'}
        className="-mt-1.5 px-1 text-right"
      >
        {getText('checkIn.note.counter', { length, maxLength: MAX_NOTE_LENGTH })}
      </AppText>
    </Card>
  );
}

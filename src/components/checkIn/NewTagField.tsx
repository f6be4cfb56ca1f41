import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { findTagLabel } from '../../domain/tagList';
import type { CheckInFormApi } from '../../hooks/useCheckInForm';
import { getText } from '../../locales';
import { normalizeTagLabel } from '../../schemas/triggerTag';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

import { getErrorText } from './getErrorText';

interface NewTagFieldProps {
  form: CheckInFormApi;
  offeredLabels: readonly string[];
  onAdd: (label: string) => void;
}

export function NewTagField({ form, offeredLabels, onAdd }: NewTagFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'newTag' });
  const [duplicateLabel, setDuplicateLabel] = useState<string>();
  const label = normalizeTagLabel(value);

  async function submitTag(): Promise<void> {
    if (label === '' || !(await form.trigger('newTag'))) return;
    const existingLabel = findTagLabel(offeredLabels, label);
    onAdd(existingLabel ?? label);
    onChange('');
    setDuplicateLabel(existingLabel);
  }

  return (
    <>
      {duplicateLabel !== undefined && (
        <Notice
          tone="primary"
          message={getText('checkIn.tags.duplicate', { label: duplicateLabel })}
        />
      )}
      <TextField
        label={getText('checkIn.tags.newTag')}
        placeholder={getText('checkIn.tags.placeholder')}
        autoComplete="off"
        returnKeyType="done"
        value={value}
        onChangeText={(text) => {
          setDuplicateLabel(undefined);
          onChange(text);
        }}
        onSubmitEditing={() => void submitTag()}
        errorMessage={error && getErrorText(error)}
        accessory={
          <IconButton
            icon="plus"
            variant="link"
            label={getText('checkIn.tags.add')}
            isDisabled={label === ''}
            onPress={() => void submitTag()}
          />
        }
      />
    </>
  );
}

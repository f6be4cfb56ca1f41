import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useUserServices } from '../../contexts/ServicesContext';
import { findTagLabel, mergeTagLabels, omitTagLabel } from '../../domain/tagList';
import type { CheckInFormApi } from '../../hooks/useCheckInForm';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { showSaveFailedToast, showToast } from '../ui/toast';

import { getErrorText } from './getErrorText';
import { NewTagField } from './NewTagField';

interface TagsCardProps {
  form: CheckInFormApi;
  offeredLabels: readonly string[];
  /** The stored entry's tags, which stay available after their removal from the list. */
  storedLabels: readonly string[];
}

export function TagsCard({ form, offeredLabels, storedLabels }: TagsCardProps): ReactElement {
  const { checkIn } = useUserServices();
  const {
    field: { value: selectedLabels, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'triggerTags' });
  const [isEditing, setIsEditing] = useState(false);
  const addition = useMutation({
    mutationFn: (label: string) => checkIn.addTag(label),
    onError: showSaveFailedToast,
  });
  const removal = useMutation({
    mutationFn: (label: string) => checkIn.removeTag(label),
    onSuccess: (_, label) =>
      showToast(getText('checkIn.tags.removed', { label }), {
        action: { label: getText('common.undo'), onPress: () => addition.mutate(label) },
      }),
    onError: showSaveFailedToast,
  });

  function setTagSelected(label: string, isSelected: boolean): void {
    onChange(
      isSelected ? mergeTagLabels(selectedLabels, [label]) : omitTagLabel(selectedLabels, label),
    );
  }

  function addTag(label: string): void {
    setTagSelected(label, true);
    setIsEditing(false);
    addition.mutate(label);
  }

  function removeTag(label: string): void {
    if (findTagLabel(storedLabels, label) === undefined) setTagSelected(label, false);
    removal.mutate(label);
  }

  function renderRemovableChip(label: string): ReactElement {
    return (
      <Chip
        key={label}
        role="button"
        icon="x"
        label={label}
        accessibilityLabel={getText('checkIn.tags.remove', { label })}
        onPress={() => removeTag(label)}
      />
    );
  }

  function renderSelectableChip(label: string): ReactElement {
    const isSelected = findTagLabel(selectedLabels, label) !== undefined;
    return (
      <Chip
        key={label}
        role="checkbox"
        icon={isSelected ? 'check' : 'plus'}
        label={label}
        isSelected={isSelected}
        onPress={() => setTagSelected(label, !isSelected)}
      />
    );
  }

  const selectableLabels = mergeTagLabels(
    offeredLabels,
    mergeTagLabels(storedLabels, selectedLabels),
  );
  return (
    <Card>
      <View className="-mt-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <AppText role="heading" variant="heading" className="shrink">
            {getText('checkIn.tags.title')}
          </AppText>
          <Button
            variant="link"
            label={getText(isEditing ? 'common.done' : 'checkIn.tags.edit')}
            className="-mx-4"
            onPress={() => setIsEditing(!isEditing)}
          />
        </View>
        <AppText variant="secondary" color="textMuted">
          {getText(isEditing ? 'checkIn.tags.removeHint' : 'checkIn.tags.hint')}
        </AppText>
      </View>
      <View className="mb-1 flex-row flex-wrap gap-2">
        {isEditing
          ? offeredLabels.map(renderRemovableChip)
          : selectableLabels.map(renderSelectableChip)}
      </View>
      {error && <FieldError message={getErrorText(error)} />}
      <NewTagField form={form} offeredLabels={offeredLabels} onAdd={addTag} />
    </Card>
  );
}

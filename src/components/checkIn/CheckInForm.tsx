import { useMutation } from '@tanstack/react-query';
import { min } from 'd3-array';
import { type ReactElement, type ReactNode, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useUserServices } from '../../contexts/ServicesContext';
import { buildFormValues } from '../../domain/checkIn';
import { useHasDraft, useTagLabels } from '../../hooks/useCheckIn';
import { useCheckInForm } from '../../hooks/useCheckInForm';
import type { CheckInFormValues, ValidCheckIn } from '../../schemas/checkInForm';
import type { LocalDate } from '../../schemas/primitives';
import { SCORE_NAMES, type SeverityEntry } from '../../schemas/severityEntry';
import { RADII, SCREEN_MARGIN } from '../../theme/tokens';
import { Notice } from '../ui/Notice';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { showSaveFailedToast } from '../ui/toast';

import { DeleteEntryButton, DiscardDraftButton } from './EntryActions';
import { EntryStatusNotice } from './EntryStatusNotice';
import { getErrorText } from './getErrorText';
import { NoteCard } from './NoteCard';
import { SaveBar } from './SaveBar';
import { ScoreCard } from './ScoreCard';
import { TagsCard } from './TagsCard';

interface CheckInFormProps {
  header: ScreenHeaderProps;
  date: LocalDate;
  entry: SeverityEntry | null;
  onSaved: (entry: SeverityEntry) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function CheckInForm({
  header,
  date,
  entry,
  onSaved,
  children,
}: CheckInFormProps): ReactElement {
  const { checkIn } = useUserServices();
  const form = useCheckInForm(date, entry);
  const hasDraft = useHasDraft(date);
  const tagLabels = useTagLabels();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByField = useRef(new Map<string, number>());
  const save = useMutation({
    mutationFn: (values: ValidCheckIn) => checkIn.saveEntry(values),
    onSuccess: (savedEntry) => {
      if (!checkIn.drafts.getDraft(date)) onSaved(savedEntry);
    },
    onError: showSaveFailedToast,
  });
  const dateError = form.formState.errors.date;

  function recordOffset(event: LayoutChangeEvent, ...names: (keyof CheckInFormValues)[]): void {
    for (const name of names) offsetsByField.current.set(name, event.nativeEvent.layout.y);
  }

  function scrollToFirstError(errors: FieldErrors<CheckInFormValues>): void {
    const offset = min(Object.keys(errors), (name) => offsetsByField.current.get(name) ?? 0) ?? 0;
    const y = Math.max(0, offset - RADII.header - SCREEN_MARGIN);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit((values) => save.mutate(values), scrollToFirstError)();
  }

  function discardDraft(): void {
    checkIn.drafts.setDraft(date, null);
    form.reset(buildFormValues(date, entry));
  }

  return (
    <Screen
      {...header}
      scrollRef={scrollRef}
      footer={<SaveBar control={form.control} isSaving={save.isPending} onSave={submitForm} />}
    >
      {dateError && <Notice tone="danger" message={getErrorText(dateError)} />}
      {children}
      <EntryStatusNotice hasEntry={entry !== null} hasDraft={hasDraft} />
      {SCORE_NAMES.map((name) => (
        <View key={name} onLayout={(event) => recordOffset(event, name)}>
          <ScoreCard control={form.control} name={name} />
        </View>
      ))}
      <View onLayout={(event) => recordOffset(event, 'triggerTags', 'newTag')}>
        <QueryContent query={tagLabels} loadingHeight={240}>
          {(labels) => (
            <TagsCard form={form} offeredLabels={labels} storedLabels={entry?.triggerTags ?? []} />
          )}
        </QueryContent>
      </View>
      <View onLayout={(event) => recordOffset(event, 'note')}>
        <NoteCard control={form.control} />
      </View>
      {hasDraft && <DiscardDraftButton onDiscard={discardDraft} />}
      {!hasDraft && entry && <DeleteEntryButton entry={entry} />}
    </Screen>
  );
}

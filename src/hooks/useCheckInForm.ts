import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { useUserServices } from '../contexts/ServicesContext';
import { buildDraft, buildFormValues } from '../domain/checkIn';
import {
  type CheckInFormValues,
  createCheckInFormSchema,
  type ValidCheckIn,
} from '../schemas/checkInForm';
import type { LocalDate } from '../schemas/primitives';
import type { SeverityEntry } from '../schemas/severityEntry';

import { useToday } from './useClockValue';

export type CheckInFormApi = UseFormReturn<CheckInFormValues, unknown, ValidCheckIn>;
export type CheckInControl = Control<CheckInFormValues, unknown, ValidCheckIn>;

/** A form that shows `entry` overlaid with the day's draft, and records each edit in that draft. */
export function useCheckInForm(date: LocalDate, entry: SeverityEntry | null): CheckInFormApi {
  const { drafts } = useUserServices().checkIn;
  const today = useToday();
  const resolver = useMemo(() => zodResolver(createCheckInFormSchema(today)), [today]);
  const form = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { ...buildFormValues(date, entry), ...drafts.getDraft(date) },
  });
  const { reset, subscribe } = form;

  // The tab and a pushed screen can show the same day, so the draft is read again on focus.
  useFocusEffect(
    useCallback(() => {
      const storedValues = buildFormValues(date, entry);
      reset({ ...storedValues, ...drafts.getDraft(date) });
      return subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          // An update without a field name is a change of form state, not an edit.
          if (name !== undefined) drafts.setDraft(date, buildDraft(values, storedValues));
        },
      });
    }, [date, drafts, entry, reset, subscribe]),
  );

  return form;
}

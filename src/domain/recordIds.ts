import { v5 as createNameBasedUuid } from 'uuid';

import type { LocalDate } from '../schemas/primitives';

import { getTagKey } from './tagLabel';

// Records that are unique by nature get a name-based id, so that two phones write one document.
// The namespace and the name formats are part of the stored format and must not change.
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7b5d90a4f1';

/** Also the `userId` of the user's other records. */
export function getProfileId(uid: string): string {
  return createNameBasedUuid(`profile/${uid}`, ID_NAMESPACE);
}

export function getDeviceId(userId: string, serial: string): string {
  return createNameBasedUuid(`device/${userId}/${serial}`, ID_NAMESPACE);
}

export function getSeverityEntryId(userId: string, date: LocalDate): string {
  return createNameBasedUuid(`severityEntry/${userId}/${date}`, ID_NAMESPACE);
}

export function getTriggerTagId(userId: string, label: string): string {
  return createNameBasedUuid(`triggerTag/${userId}/${getTagKey(label)}`, ID_NAMESPACE);
}

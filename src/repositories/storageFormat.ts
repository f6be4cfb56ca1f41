import { z } from 'zod';

import type { LocalValueDefinition, LocalValueRepository } from './LocalValueRepository';

const STORAGE_FORMAT_VERSION = 1;

const FORMAT_VERSION_VALUE: LocalValueDefinition<number | null> = {
  name: 'formatVersion',
  schema: z.int().nullable(),
  defaultValue: null,
};

/** Stamps new storage with the format version, and refuses storage of another version. */
export async function checkStorageFormat(phoneValues: LocalValueRepository): Promise<void> {
  const storedVersion = await phoneValues.readValue(FORMAT_VERSION_VALUE);
  if (storedVersion === null) {
    await phoneValues.writeValue(FORMAT_VERSION_VALUE, STORAGE_FORMAT_VERSION);
  } else if (storedVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Stored formatVersion is ${storedVersion}, but this build reads ${STORAGE_FORMAT_VERSION}`,
    );
  }
}

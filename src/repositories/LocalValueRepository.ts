import type { z } from 'zod';

import type { KeyValueStorage } from '../ports/KeyValueStorage';

import { VALUES_KEY_PREFIX } from './storageKeys';

export interface LocalValueDefinition<Value> {
  /** Part of the stored format: unique, and never renamed without a migration. */
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Small values that stay on this phone and can be rebuilt, such as cursors and preferences. */
export class LocalValueRepository {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Resolves to `defaultValue` if the value is absent or invalid. */
  async readValue<Value>(definition: LocalValueDefinition<Value>): Promise<Value> {
    const text = await this.storage.getItem(this.getKey(definition.name));
    if (text === null) return definition.defaultValue;
    try {
      return definition.schema.parse(JSON.parse(text));
    } catch {
      return definition.defaultValue;
    }
  }

  writeValue<Value>(definition: LocalValueDefinition<Value>, value: Value): Promise<void> {
    return this.storage.setItem(this.getKey(definition.name), JSON.stringify(value));
  }

  private getKey(name: string): string {
    return `${this.keyPrefix}${VALUES_KEY_PREFIX}${name}`;
  }
}

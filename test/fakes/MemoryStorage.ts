import type { KeyValueStorage } from '../../src/ports/KeyValueStorage';

interface StorageCounters {
  readCount: number;
  readLength: number;
  writeCount: number;
  writeLength: number;
}

const ZERO_COUNTERS: StorageCounters = {
  readCount: 0,
  readLength: 0,
  writeCount: 0,
  writeLength: 0,
};

export class MemoryStorage implements KeyValueStorage {
  /** Lengths are in characters. */
  counters = { ...ZERO_COUNTERS };
  /** Writes fail once this reaches 0, as on a full disk or after the process is killed. */
  remainingWriteCount = Infinity;

  constructor(readonly valuesByKey = new Map<string, string>()) {}

  resetCounters(): void {
    this.counters = { ...ZERO_COUNTERS };
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  async getAllKeys(): Promise<string[]> {
    const keys = [...this.valuesByKey.keys()];
    this.counters.readCount += keys.length;
    this.counters.readLength += keys.join('').length;
    return keys;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite(key, value.length);
    this.valuesByKey.set(key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key, 0);
      this.valuesByKey.delete(key);
    }
  }

  private readValue(key: string): string | null {
    const value = this.valuesByKey.get(key) ?? null;
    this.counters.readCount += 1;
    this.counters.readLength += value?.length ?? 0;
    return value;
  }

  private countWrite(key: string, length: number): void {
    if (this.remainingWriteCount <= 0)
      throw new Error(`Write to key ${key} failed: remainingWriteCount is 0`);
    this.remainingWriteCount -= 1;
    this.counters.writeCount += 1;
    this.counters.writeLength += length;
  }
}

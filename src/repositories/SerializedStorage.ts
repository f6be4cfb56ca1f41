import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../ports/KeyValueStorage';

/** Runs the calls to `storage` one at a time, in call order, and discards writes after `close`. */
export class SerializedStorage implements KeyValueStorage {
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves once the earlier calls have settled. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  getItem(key: string): Promise<string | null> {
    return this.mutex.runExclusive(() => this.storage.getItem(key));
  }

  multiGet(keys: readonly string[]): ReturnType<KeyValueStorage['multiGet']> {
    return this.mutex.runExclusive(() => this.storage.multiGet(keys));
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.mutex.runExclusive(() => this.storage.getAllKeys());
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runWrite(() => this.storage.setItem(key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.runWrite(() => this.storage.removeItem(key));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.runWrite(() => this.storage.multiRemove(keys));
  }

  private runWrite(startWrite: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isClosed) await startWrite();
    });
  }
}

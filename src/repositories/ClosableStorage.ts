import type { KeyValueStorage } from '../ports/KeyValueStorage';

/** Passes every call to `storage` until `close`, and discards writes afterwards. */
export class ClosableStorage implements KeyValueStorage {
  private readonly pendingWrites = new Set<Promise<void>>();
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves once the writes in progress have settled. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.pendingWrites]);
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  multiGet(keys: readonly string[]): ReturnType<KeyValueStorage['multiGet']> {
    return this.storage.multiGet(keys);
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.storage.getAllKeys();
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

  private async runWrite(startWrite: () => Promise<void>): Promise<void> {
    if (this.isClosed) return;
    const write = startWrite();
    this.pendingWrites.add(write);
    try {
      await write;
    } finally {
      this.pendingWrites.delete(write);
    }
  }
}

import type { TableName } from '../schemas/tables';

import type { JsonStore } from './JsonStore';
import { PULL_CURSORS_KEY } from './storageKeys';

/** The server time at the start of each table's last complete pull. */
export type CursorByTable = ReadonlyMap<TableName, number>;

/** Storage of the pull cursors. Callers hold the database lock. */
export class PullCursors {
  constructor(private readonly store: JsonStore) {}

  async readCursors(): Promise<Map<TableName, number>> {
    return new Map(await this.store.readArrays<[TableName, number]>([PULL_CURSORS_KEY]));
  }

  /** Does nothing if the cursor was removed after the pull read it as `previousCursorMs`. */
  async advanceCursor(
    table: TableName,
    previousCursorMs: number | undefined,
    cursorMs: number,
  ): Promise<void> {
    const cursors = await this.readCursors();
    if (cursors.get(table) !== previousCursorMs) return;
    await this.store.writeArray(PULL_CURSORS_KEY, [...cursors.set(table, cursorMs)]);
  }

  async removeCursors(tables: readonly TableName[]): Promise<void> {
    const cursors = await this.readCursors();
    for (const table of tables) cursors.delete(table);
    await this.store.writeArray(PULL_CURSORS_KEY, [...cursors]);
  }
}

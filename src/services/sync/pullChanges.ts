import { sum } from 'd3-array';

import { MS_PER_MINUTE } from '../../domain/timeUnits';
import type { PagePosition, PageQuery } from '../../ports/CloudStore';
import { isHistoryTable } from '../../repositories/partitions';
import type { CursorByTable } from '../../repositories/PullCursors';
import { TABLE_NAMES, type TableName } from '../../schemas/tables';

import { mergeDocuments } from './mergeDocuments';
import type { SyncContext } from './syncContext';
import { IS_CORE_RESTORED_VALUE, IS_HISTORY_PENDING_VALUE } from './syncValues';
import { waitForAll } from './waitForAll';

const PAGE_SIZE = 1000;
const PAGE_TIMEOUT_MS = MS_PER_MINUTE;
/** Server timestamps are not in commit order, so an exact cursor would skip documents. */
const CURSOR_OVERLAP_MS = 2 * MS_PER_MINUTE;

const HISTORY_TABLES = TABLE_NAMES.filter(isHistoryTable);
const CORE_TABLES = TABLE_NAMES.filter((table) => !isHistoryTable(table));
/**
 * Pulled after the other core tables. The app connects to a device as soon as it is stored, and
 * would send it default settings; a tag must not appear before its deletion.
 */
const DEPENDENT_TABLES: readonly TableName[] = ['devices', 'triggerTags'];

interface PullContext extends SyncContext {
  cursors: CursorByTable;
  serverTimeMs: number;
}

/** Merges what changed since each table's cursor. A table without a cursor is pulled whole. */
export async function pullChanges(syncContext: SyncContext): Promise<void> {
  const { cloudStore, requests, store, syncRepository, uid } = syncContext;
  const serverTimeMs = await requests.runRequest(() => cloudStore.readServerTime(uid));
  const context = { ...syncContext, serverTimeMs, cursors: await syncRepository.readCursors() };

  await pullCoreTables(context);
  if (store.getState().isHistoryPending) await restoreHistory(context);
  else await pullTables(context, HISTORY_TABLES);
}

async function pullCoreTables(context: PullContext): Promise<void> {
  const { localValues, store } = context;
  const { isCoreRestored } = store.getState();
  const addProgress = createProgressCounter(context, CORE_TABLES.length);
  const onPage = isCoreRestored ? undefined : () => addProgress(1);
  const independentTables = CORE_TABLES.filter((table) => !DEPENDENT_TABLES.includes(table));
  await pullTables(context, independentTables, onPage);
  await pullTables(context, DEPENDENT_TABLES, onPage);
  if (isCoreRestored) return;

  await localValues.writeValue(IS_HISTORY_PENDING_VALUE, true);
  await localValues.writeValue(IS_CORE_RESTORED_VALUE, true);
  // `SerializedStorage` ran these writes after the reads that load the restored device.
  store.setState({ isCoreRestored: true, isHistoryPending: true, restoreProgress: 0 });
}

async function restoreHistory(context: PullContext): Promise<void> {
  const { cloudStore, cursors, localValues, requests, store, uid } = context;
  const recordCounts = await Promise.all(
    HISTORY_TABLES.filter((table) => !cursors.has(table)).map((table) =>
      requests.runRequest(() => cloudStore.countRecords(uid, table)),
    ),
  );
  await pullTables(context, HISTORY_TABLES, createProgressCounter(context, sum(recordCounts)));
  await localValues.writeValue(IS_HISTORY_PENDING_VALUE, false);
  store.setState({ isHistoryPending: false });
}

function createProgressCounter(
  { store }: SyncContext,
  totalCount: number,
): (count: number) => void {
  let completedCount = 0;
  return (count) => {
    completedCount += count;
    store.setState({
      restoreProgress: completedCount < totalCount ? completedCount / totalCount : 1,
    });
  };
}

/** Pulls `tables` concurrently. Those that complete keep their cursor even if another fails. */
async function pullTables(
  context: PullContext,
  tables: readonly TableName[],
  onPage?: (documentCount: number) => void,
): Promise<void> {
  const { cursors, serverTimeMs, syncRepository } = context;
  await waitForAll(
    tables.map(async (table) => {
      await pullPages(context, table, onPage);
      await syncRepository.advanceCursor(table, cursors.get(table), serverTimeMs);
    }),
  );
}

async function pullPages(
  context: PullContext,
  table: TableName,
  onPage?: (documentCount: number) => void,
): Promise<void> {
  const { cloudStore, cursors, requests, uid } = context;
  const sinceMs = Math.max(0, (cursors.get(table) ?? 0) - CURSOR_OVERLAP_MS);
  let after: PagePosition | null = null;
  do {
    const query: PageQuery = { sinceMs, after, pageSize: PAGE_SIZE };
    const page = await requests.runRequest(
      () => cloudStore.readPage(uid, table, query),
      PAGE_TIMEOUT_MS,
    );
    await mergeDocuments(context, table, page.documents);
    onPage?.(page.documents.length);
    after = page.nextPosition;
  } while (after);
}

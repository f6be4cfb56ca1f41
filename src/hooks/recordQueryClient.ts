import { MutationCache, type Query, QueryCache, QueryClient } from '@tanstack/react-query';

import type { CrashReporter } from '../ports/CrashReporter';
import type { Unsubscribe } from '../ports/subscription';
import type { RecordRepository } from '../repositories/RecordRepository';
import type { TableName } from '../schemas/tables';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query is invalidated when one of its `tables` changes. */
    queryMeta: { tables: readonly TableName[] };
  }
}

/** Queries read local storage, so they ignore the network and stay fresh until a table changes. */
export function createRecordQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.reportError(error, 'query') }),
    mutationCache: new MutationCache({
      onError: (error) => crashReporter.reportError(error, 'mutation'),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Changes that arrive during a refetch share the next one, so a long download stays linear. */
export function invalidateOnRecordChanges(
  queryClient: QueryClient,
  records: RecordRepository,
): Unsubscribe {
  const changedTables = new Set<TableName>();
  let isRefetching = false;

  async function refetchChangedQueries(): Promise<void> {
    isRefetching = true;
    while (changedTables.size > 0) {
      const tables = [...changedTables];
      changedTables.clear();
      const predicate = (query: Query): boolean =>
        tables.some((table) => query.meta?.tables.includes(table));
      // A fetch in progress may have read the old records, and its result would count as fresh.
      await queryClient.cancelQueries({ predicate });
      await queryClient.invalidateQueries({ predicate });
    }
    isRefetching = false;
  }

  return records.subscribeToChanges((table) => {
    changedTables.add(table);
    if (!isRefetching) void refetchChangedQueries();
  });
}

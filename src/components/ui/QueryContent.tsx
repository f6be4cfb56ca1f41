import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getText } from '../../locales';

import { Button } from './Button';
import { LoadingCard } from './LoadingCard';
import { MessageCard } from './MessageCard';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  loadingHeight?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryContent<Data>({
  query,
  loadingHeight,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isPending) return <LoadingCard bodyHeight={loadingHeight} />;
  if (query.isError) {
    return (
      <MessageCard
        icon="alert-circle"
        tone="warning"
        title={getText('common.loadFailed.title')}
        message={getText('common.loadFailed.message')}
      >
        <Button label={getText('common.tryAgain')} onPress={() => void query.refetch()} />
      </MessageCard>
    );
  }
  return children(query.data);
}

import type { ReactNode } from 'react';
import { useHasPermission } from '../../state/use-actor';
import { PagedList } from '../../ui/list';
import type { QueryState } from '../../ui/query-view';
import { type TransactionFilter, useListTransactionsInfiniteQuery } from './reports-api';
import { TransactionRow } from './transaction-row';

const NO_PAGES = { currentData: { pages: [] }, hasNextPage: false };

interface TransactionListProps {
  filter: TransactionFilter;
  /** The query that `header` shows. A pull refreshes it too. */
  headerQuery: QueryState<unknown>;
  header: ReactNode;
  emptyState: ReactNode;
}

/** A screen body of figures, followed by the transactions behind them. */
export function TransactionList({
  filter,
  headerQuery,
  header,
  emptyState,
}: TransactionListProps): ReactNode {
  const query = useListTransactionsInfiniteQuery(filter);
  const coversAllUsers = useHasPermission('reports.viewAll') && filter.agentId === undefined;
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), headerQuery.refetch()]);
  // Until the header has data, its skeleton or error is the only one on the screen.
  const hasHeaderData = headerQuery.currentData !== undefined;
  return (
    <PagedList
      query={hasHeaderData ? { ...query, refetch } : { ...query, ...NO_PAGES, refetch }}
      header={header}
      emptyState={hasHeaderData && emptyState}
      renderItem={(transaction) => (
        <TransactionRow transaction={transaction} shouldShowUser={coversAllUsers} />
      )}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../api/api-error';
import { LinkButton } from './button';
import { useDataTimeReport } from './data-time';
import { ErrorState } from './empty-state';
import { Notice } from './notice';
import { CardsSkeleton } from './skeleton';

/** The part of an RTK Query result that decides what a screen shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What to show while a query has no data: its error, or else the skeleton. */
export function QueryFallback({
  query,
  skeleton = <CardsSkeleton />,
}: {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}): ReactNode {
  if (query.error === undefined || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, error or data. A refresh keeps the data on screen, even when it fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  useDataTimeReport(query);
  if (query.currentData === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  // StatusBanner already reports a lost connection.
  const hasRefreshFailed =
    query.error !== undefined && convertToApiError(query.error).code !== 'NO_CONNECTION';
  return (
    <>
      {hasRefreshFailed && (
        <Notice
          message={t('common.refreshFailed')}
          action={<LinkButton label={t('common.retry')} onPress={query.refetch} />}
        />
      )}
      {children(query.currentData)}
    </>
  );
}

import type { ReactNode } from 'react';
import { QueryFallback, type QueryState } from '../../../ui/query-view';
import { Screen, ScreenContent } from '../../../ui/screen';

interface RecordLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen once the record has loaded. */
  children: (record: Data) => ReactNode;
}

/** Shows the loading and error states of a screen that cannot render without its record. */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen title={title}>
      <ScreenContent>
        <QueryFallback query={query} />
      </ScreenContent>
    </Screen>
  );
}

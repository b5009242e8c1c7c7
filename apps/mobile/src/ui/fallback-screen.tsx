import type { ReactNode } from 'react';
import { QueryFallback, type QueryState } from './query-view';
import { Screen, ScreenContent } from './screen';

interface FallbackScreenProps {
  title: string;
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** The loading and error states of a screen that cannot render without its data. */
export function FallbackScreen({ title, ...fallbackProps }: FallbackScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <ScreenContent>
        <QueryFallback {...fallbackProps} />
      </ScreenContent>
    </Screen>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/navigation';
import { QueryFallback, type QueryState } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { CardsSkeleton } from '../../ui/skeleton';

/** Shown while `query` has no deposit. A notification can outlive its deposit, so NOT_FOUND is expected. */
export function DepositFallbackScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('deposits.detailTitle')}>
      <ScreenContent>
        {convertToApiError(query.error).code === 'NOT_FOUND' ? (
          <EmptyState
            icon={SearchX}
            title={t('deposits.missingTitle')}
            message={t('deposits.missingMessage')}
            action={<Button variant="tinted" label={t('common.close')} onPress={goBack} />}
          />
        ) : (
          <QueryFallback query={query} skeleton={<CardsSkeleton count={2} />} />
        )}
      </ScreenContent>
    </Screen>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { QueryView } from '../../../ui/query-view';
import { Screen, ScreenContent } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { BandTimeline } from './band-timeline';
import { useListCancelRulesInfiniteQuery } from './cancel-rules-api';
import { buildTimeBands, type TimeBand } from './time-bands';

function openBand({ ruleId }: TimeBand): void {
  router.push(ruleId === null ? '/setup/cancel-rules/new?hours=0' : `/setup/cancel-rules/${ruleId}`);
}

function CancellationPolicy({ bands }: { bands: TimeBand[] }): ReactNode {
  const { t } = useTranslation();
  if (bands.length === 0) {
    return (
      <EmptyState
        icon={TicketX}
        title={t('accounts.cancelRules.emptyTitle')}
        message={t('accounts.cancelRules.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text variant="detail" color="secondaryText">
        {t('accounts.cancelRules.introduction')}
      </Text>
      <BandTimeline bands={bands} onBandPress={openBand} />
    </>
  );
}

export function CancelRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListCancelRulesInfiniteQuery(undefined);
  return (
    <Screen
      title={t('accounts.cancelRules.title')}
      footer={
        <Button
          icon={Plus}
          label={t('accounts.cancelRules.add')}
          onPress={() => router.push('/setup/cancel-rules/new')}
        />
      }
    >
      <ScreenContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ pages }) => {
            const rules = pages.flatMap((page) => page.items);
            return <CancellationPolicy bands={buildTimeBands(rules, query.hasNextPage)} />;
          }}
        </QueryView>
        {query.hasNextPage && (
          <Button
            variant="tinted"
            label={t('accounts.cancelRules.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { Badge } from '../../../ui/badge';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useSearch } from '../../../ui/use-search';
import { SetupListScreen } from '../common/setup-list-screen';
import { useListCountersInfiniteQuery } from './counters-api';

export function CountersScreen(): ReactNode {
  const { t } = useTranslation();
  const ownCounter = useActor().counter;
  const search = useSearch();
  const query = useListCountersInfiniteQuery(search.query);
  return (
    <SetupListScreen
      title={t('network.counters.title')}
      searchLabel={t('network.counters.search')}
      search={search}
      query={query}
      addLabel={t('network.counters.add')}
      onAdd={() => router.push('/setup/counters/new')}
      emptyState={
        <EmptyState
          icon={Store}
          title={t('network.counters.emptyTitle')}
          message={t('network.counters.emptyMessage')}
        />
      }
      renderItem={(counter) => (
        <ListRow
          leading={<IconTile icon={Store} />}
          title={counter.name}
          subtitle={counter.stopName}
          trailing={
            counter.id === ownCounter?.id ? (
              <Badge tone="primary" label={t('network.counters.own')} />
            ) : undefined
          }
          onPress={() => router.push(`/setup/counters/${counter.id}`)}
        />
      )}
    />
  );
}

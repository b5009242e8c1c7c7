import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useSearch } from '../../../ui/use-search';
import { SetupListScreen } from '../common/setup-list-screen';
import { useListLayoutsInfiniteQuery } from './layouts-api';

export function LayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListLayoutsInfiniteQuery(search.query);
  return (
    <SetupListScreen
      title={t('network.layouts.title')}
      searchLabel={t('network.layouts.search')}
      search={search}
      query={query}
      addLabel={t('network.layouts.add')}
      onAdd={() => router.push('/setup/layouts/new')}
      emptyState={
        <EmptyState
          icon={Armchair}
          title={t('network.layouts.emptyTitle')}
          message={t('network.layouts.emptyMessage')}
        />
      }
      renderItem={(layout) => (
        <ListRow
          leading={<IconTile icon={Armchair} />}
          title={layout.name}
          subtitle={t('network.layouts.seatCount', { count: layout.seatCount })}
          onPress={() => router.push(`/setup/layouts/${layout.id}`)}
        />
      )}
    />
  );
}

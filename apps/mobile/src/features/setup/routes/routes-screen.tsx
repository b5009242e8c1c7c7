import type { Route } from '@bus/contract';
import { router } from 'expo-router';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useSearch } from '../../../ui/use-search';
import { SetupListScreen } from '../common/setup-list-screen';
import { formatRouteSummary } from './route-stops';
import { useListRoutesInfiniteQuery } from './routes-api';

interface RouteListScreenProps {
  title: string;
  emptyMessage: string;
  renderItem: (route: Route) => ReactElement;
}

export function RouteListScreen({ emptyMessage, ...props }: RouteListScreenProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListRoutesInfiniteQuery(search.query);
  return (
    <SetupListScreen
      {...props}
      searchLabel={t('network.routes.search')}
      search={search}
      query={query}
      addLabel={t('network.routes.add')}
      onAdd={() => router.push('/setup/routes/new')}
      emptyState={
        <EmptyState icon={RouteIcon} title={t('network.routes.emptyTitle')} message={emptyMessage} />
      }
    />
  );
}

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RouteListScreen
      title={t('network.routes.title')}
      emptyMessage={t('network.routes.emptyMessage')}
      renderItem={(route) => (
        <ListRow
          leading={<IconTile icon={RouteIcon} />}
          title={route.name}
          subtitle={formatRouteSummary(route.stops)}
          onPress={() => router.push(`/setup/routes/${route.id}`)}
        />
      )}
    />
  );
}

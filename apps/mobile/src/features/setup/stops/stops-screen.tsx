import type { Stop } from '@bus/contract';
import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useSearch } from '../../../ui/use-search';
import { useListStopsInfiniteQuery } from '../../trip-search/trip-search-api';
import { SetupListScreen } from '../common/setup-list-screen';

function getUsageKey({ isBoardingPoint, isDroppingPoint }: Stop): ParseKeys {
  if (isBoardingPoint)
    return isDroppingPoint ? 'network.stops.boardingAndDropping' : 'network.stops.boardingOnly';
  return isDroppingPoint ? 'network.stops.droppingOnly' : 'network.stops.noPassengers';
}

export function StopsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListStopsInfiniteQuery({ query: search.query });
  return (
    <SetupListScreen
      title={t('network.stops.title')}
      searchLabel={t('tripSearch.searchStops')}
      search={search}
      query={query}
      addLabel={t('network.stops.add')}
      onAdd={() => router.push('/setup/stops/new')}
      emptyState={
        <EmptyState
          icon={MapPin}
          title={t('network.stops.emptyTitle')}
          message={t('network.stops.emptyMessage')}
        />
      }
      renderItem={(stop) => (
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={stop.name}
          subtitle={t(getUsageKey(stop))}
          onPress={() => router.push(`/setup/stops/${stop.id}`)}
        />
      )}
    />
  );
}

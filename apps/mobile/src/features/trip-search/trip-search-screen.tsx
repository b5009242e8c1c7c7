import { addDays, type Page, SECOND_MS, type StopReference, type TripOffer } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePolling } from '../../api/use-polling';
import { formatDate } from '../../i18n/format';
import { selectIsOnline } from '../../state/connection-slice';
import { useToday } from '../../state/use-server-time';
import { Button, LinkButton } from '../../ui/button';
import { DateStrip } from '../../ui/date-strip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { QueryView, type QueryState } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showWarningToast } from '../../ui/toast';
import { openSeatMap } from '../seat-map/open-seat-map';
import { CounterNotice } from '../setup/home/counter-notice';
import { NoRoutesState } from './no-routes-state';
import { type StopRole, StopsCard } from './stops-card';
import { TripOfferCard } from './trip-offer-card';
import { useGetSearchOptionsQuery, useSearchTripsQuery } from './trip-search-api';
import { useSearchCriteria } from './use-search-criteria';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

function NoResults({ query }: { query: QueryState<Page<TripOffer>> }): ReactNode {
  const { t } = useTranslation();
  const { origin, destination, date, changeCriteria } = useSearchCriteria();
  const nextDate = addDays(date, 1);
  if (origin === null || destination === null) {
    return (
      <EmptyState icon={MapPin} title={t('tripSearch.promptTitle')} message={t('tripSearch.promptMessage')} />
    );
  }
  return (
    <QueryView query={query}>
      {() => (
        <EmptyState
          icon={CalendarX}
          title={t('tripSearch.noTripsTitle')}
          message={t('tripSearch.noTripsMessage')}
          action={
            <Button
              variant="tinted"
              label={t('tripSearch.nextDay', { date: formatDate(nextDate) })}
              onPress={() => changeCriteria({ date: nextDate })}
            />
          }
        />
      )}
    </QueryView>
  );
}

function TripSearch({ recentDestinations }: { recentDestinations: StopReference[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useSelector(selectIsOnline);
  const [openPicker, setOpenPicker] = useState<StopRole | null>(null);
  const { origin, destination, date, changeCriteria } = useSearchCriteria();
  const query = useSearchTripsQuery(
    origin && destination ? { originStopId: origin.id, destinationStopId: destination.id, date } : skipToken,
    usePolling(REFRESH_INTERVAL_MS),
  );
  // Seat counts go stale quickly, so a failed search shows its error instead of the previous results.
  const results = query.error === undefined ? query.currentData : undefined;

  async function runSearch(): Promise<void> {
    if (!query.isUninitialized) await query.refetch();
    else if (!isOnline) showWarningToast(t('errors.NO_CONNECTION'));
    else setOpenPicker(origin === null ? 'origin' : 'destination');
  }

  return (
    <List
      items={results?.items ?? []}
      getKey={(offer) => offer.id}
      renderItem={(offer) => <TripOfferCard offer={offer} onPress={() => openSeatMap(offer)} />}
      emptyState={<NoResults query={{ ...query, currentData: results }} />}
      onRefresh={runSearch}
      header={
        <>
          <CounterNotice />
          <StopsCard
            recentDestinations={recentDestinations}
            openPicker={openPicker}
            onPickerChange={setOpenPicker}
          />
          <DateStrip date={date} minDate={today} onChange={(newDate) => changeCriteria({ date: newDate })} />
          <Row>
            <Text variant="caption" color="secondaryText" isFlexible>
              {results
                ? t('tripSearch.resultCount', { count: results.items.length, date: formatDate(date) })
                : formatDate(date)}
            </Text>
            <LinkButton icon={Search} label={t('common.search')} onPress={runSearch} />
          </Row>
        </>
      }
    />
  );
}

export function TripSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { currentData: options, refetch } = useGetSearchOptionsQuery(undefined);
  return (
    <Screen isTab title={t('tripSearch.title')}>
      {options?.hasTrips === false ? (
        <ScreenContent onRefresh={refetch}>
          <NoRoutesState />
        </ScreenContent>
      ) : (
        <TripSearch recentDestinations={options?.recentDestinations ?? []} />
      )}
    </Screen>
  );
}

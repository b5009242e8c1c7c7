import {
  DEPARTURE_LIST_PERMISSIONS,
  getTimestampDate,
  getTimestampTime,
  type TripOffer,
} from '@bus/contract';
import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCoach, formatDayAndMonth, formatMinutes } from '../../i18n/format';
import { useAppDispatch } from '../../state/core-state';
import { useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Badge } from '../../ui/badge';
import { Button, LinkButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Card, Column, ListCard } from '../../ui/layout';
import { ListRow, SectionHeader } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { openSeatMap } from '../seat-map/open-seat-map';
import { searchChanged } from '../trip-search/trip-search-slice';

function DepartureBadge({ departure }: { departure: TripOffer }): ReactNode {
  const { t } = useTranslation();
  if (departure.freeSeatCount === 0) return <Badge label={t('tripSearch.soldOut')} />;
  if (departure.isBoarding) return <Badge tone="success" label={t('tripSearch.boarding')} />;
  if (departure.delayMinutes > 0)
    return (
      <Badge tone="warning" label={t('common.late', { duration: formatMinutes(departure.delayMinutes) })} />
    );
  return <Badge label={t('dashboard.freeSeats', { seatCount: departure.freeSeatCount })} />;
}

function DepartureRow({ departure }: { departure: TripOffer }): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const canSell = useHasPermission('tickets.sell');
  const date = getTimestampDate(departure.departAt);

  function startSale(): void {
    // New sale then returns to a search that lists this departure.
    const origin = { id: departure.originStopId, name: departure.originName };
    const destination = { id: departure.destinationStopId, name: departure.destinationName };
    dispatch(searchChanged({ origin, destination, date }));
    openSeatMap(departure);
  }

  return (
    <ListRow
      title={departure.destinationName}
      subtitle={formatCoach(departure)}
      onPress={canSell ? startSale : undefined}
      leading={
        <Column>
          <Text variant="bodyStrong" isNumeric>
            {getTimestampTime(departure.departAt)}
          </Text>
          {date !== today && (
            <Text variant="caption" color="secondaryText">
              {formatDayAndMonth(date)}
            </Text>
          )}
        </Column>
      }
      trailing={
        <Column gap="sm" align="flex-end" style={{ minWidth: 72 }}>
          <DepartureBadge departure={departure} />
          <ProgressBar value={departure.seatCount - departure.freeSeatCount} max={departure.seatCount} />
        </Column>
      }
    />
  );
}

export function UpcomingDepartures({ departures }: { departures: TripOffer[] }): ReactNode {
  const { t } = useTranslation();
  const canSell = useHasPermission('tickets.sell');
  const canListDepartures = useHasPermission(DEPARTURE_LIST_PERMISSIONS);
  const openSearch = (): void => router.navigate('/sell');

  if (departures.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={BusFront}
          title={t('dashboard.noDepartures')}
          message={t('dashboard.noDeparturesHelp')}
          action={
            canSell && <Button variant="tinted" label={t('dashboard.searchTrips')} onPress={openSearch} />
          }
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.nextDepartures')}
        action={
          canListDepartures && (
            <LinkButton label={t('dashboard.seeAll')} onPress={() => router.push('/departures')} />
          )
        }
      />
      <ListCard>
        {departures.map((departure) => (
          <DepartureRow key={departure.id} departure={departure} />
        ))}
      </ListCard>
    </>
  );
}

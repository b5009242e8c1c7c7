import { addDays, formatPnr, getTimestampDate, type Ticket } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { DateStrip } from '../../ui/date-strip';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { List } from '../../ui/list';
import { ListRow, SectionHeader } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { TicketLoader } from '../tickets/ticket-loader';
import { TripOfferCard } from '../trip-search/trip-offer-card';
import { useSearchTripsQuery } from '../trip-search/trip-search-api';

function RescheduleTrips({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const [chosenDate, setChosenDate] = useState(getTimestampDate(ticket.departAt));
  const date = chosenDate < today ? today : chosenDate;
  const nextDate = addDays(date, 1);
  const query = useSearchTripsQuery({
    originStopId: ticket.boardingStopId,
    destinationStopId: ticket.droppingStopId,
    date,
  });
  const fare = t('checkout.fare', {
    count: ticket.seatNumbers.length,
    fare: formatMoney(ticket.seatFareCents),
  });
  const offers = query.currentData?.items ?? [];

  return (
    <Screen title={t('reschedule.title')} subtitle={`${formatPnr(ticket.pnr)} · ${ticket.routeName}`}>
      <List
        items={offers.filter((offer) => offer.routeId === ticket.routeId && offer.id !== ticket.tripId)}
        getKey={(offer) => offer.id}
        renderItem={(offer) => (
          <TripOfferCard
            offer={offer}
            onPress={() => router.navigate(`/tickets/${ticket.id}/reschedule/seats?tripId=${offer.id}`)}
          />
        )}
        onRefresh={query.refetch}
        header={
          <>
            <ListRow
              leading={<IconTile icon={CalendarSync} />}
              title={formatDateTime(ticket.departAt, today)}
              subtitle={`${t('reschedule.oldTrip')} · ${fare}`}
            />
            <SectionHeader title={t('reschedule.chooseTrip')} />
            <DateStrip date={date} minDate={today} onChange={setChosenDate} />
          </>
        }
        emptyState={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={CalendarX}
                title={t('reschedule.noTripsTitle')}
                message={t('reschedule.noTripsMessage')}
                action={
                  <Button
                    variant="tinted"
                    label={t('tripSearch.nextDay', { date: formatDate(nextDate) })}
                    onPress={() => setChosenDate(nextDate)}
                  />
                }
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

export function RescheduleTripsScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  return (
    <TicketLoader ticketId={ticketId} title={t('reschedule.title')}>
      {(ticket) => <RescheduleTrips ticket={ticket} />}
    </TicketLoader>
  );
}

import { SECOND_MS, type Trip, type WaitingTicket } from '@bus/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Card, Column, ListCard } from '../../ui/layout';
import { SectionHeader } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { CardsSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { ContactRow } from '../departures/contact-row';
import { formatStopRange } from '../departures/format-trip';
import { useListWaitingTicketsQuery } from './disruptions-api';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

function WaitingTicketList({ trip, tickets }: { trip: Trip; tickets: WaitingTicket[] }): ReactNode {
  const { t } = useTranslation();
  if (tickets.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('disruptions.waiting.emptyTitle')}
          message={t('disruptions.waiting.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <Column gap="xs">
        <SectionHeader
          title={t('disruptions.waiting.title')}
          action={
            <Badge tone="warning" label={t('disruptions.waiting.ticketCount', { count: tickets.length })} />
          }
        />
        <Text variant="detail" color="secondaryText">
          {t('disruptions.waiting.help')}
        </Text>
      </Column>
      <ListCard>
        {tickets.map((ticket) => (
          <ContactRow
            key={ticket.id}
            name={ticket.passengerName}
            phone={ticket.phone}
            subtitle={`${ticket.seatNumbers.join(', ')} · ${formatStopRange(trip, ticket)}`}
            trailing={
              ticket.hasRefundDue && <Badge tone="warning" label={t('disruptions.waiting.refundDue')} />
            }
            onPress={() => router.push(`/tickets/${ticket.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** The tickets of a cancelled trip that still need a refund or a reschedule. */
export function WaitingTickets({ trip }: { trip: Trip }): ReactNode {
  const query = useListWaitingTicketsQuery(trip.id, usePolling(REFRESH_INTERVAL_MS));
  return (
    <QueryView query={query} skeleton={<CardsSkeleton count={2} />}>
      {({ items }) => <WaitingTicketList trip={trip} tickets={items} />}
    </QueryView>
  );
}

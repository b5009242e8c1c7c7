import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHoldSeatsMutation } from '../checkout/sales-api';
import { getJourneyChoice } from '../seat-map/journey';
import { SeatPickerScreen } from '../seat-map/seat-picker-screen';
import { TicketLoader } from '../tickets/ticket-loader';

export function RescheduleSeatsScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId, tripId } = useLocalSearchParams<{ ticketId: string; tripId: string }>();
  const [holdSeats, hold] = useHoldSeatsMutation();

  return (
    <TicketLoader ticketId={ticketId} title={t('reschedule.seatsTitle')}>
      {(ticket) => (
        <SeatPickerScreen
          title={t('reschedule.seatsTitle')}
          tripId={tripId}
          ticket={ticket}
          seatCount={ticket.seatNumbers.length}
          prompt={t('reschedule.pickSeats', { count: ticket.seatNumbers.length })}
          submitLabel={t('seatMap.continue')}
          isSubmitting={hold.isLoading}
          onSubmit={(selection) => holdSeats({ ...getJourneyChoice(ticket), ...selection, tripId })}
          onSuccess={({ id }) =>
            router.navigate(`/tickets/${ticketId}/reschedule/confirm?heldTicketId=${id}`)
          }
        />
      )}
    </TicketLoader>
  );
}

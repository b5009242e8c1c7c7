import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../ui/navigation';
import { showSuccessToast } from '../../ui/toast';
import { SeatPickerScreen } from '../seat-map/seat-picker-screen';
import { TicketLoader } from './ticket-loader';
import { useChangeSeatMutation } from './tickets-api';

export function ChangeSeatScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId, seatNumber } = useLocalSearchParams<{ ticketId: string; seatNumber: string }>();
  const [changeSeat, change] = useChangeSeatMutation();

  function showResult(): void {
    goBack();
    showSuccessToast(t('tickets.seatChanged'));
  }

  return (
    <TicketLoader ticketId={ticketId} title={t('tickets.changeSeat')}>
      {(ticket) => (
        <SeatPickerScreen
          title={t('tickets.changeSeat')}
          tripId={ticket.tripId}
          ticket={ticket}
          seatCount={1}
          prompt={t('tickets.pickNewSeat', { seatNumber })}
          submitLabel={t('tickets.movePassenger')}
          isSubmitting={change.isLoading}
          onSubmit={({ seatNumbers: [newSeatNumber = ''], seatMapVersion }) =>
            changeSeat({ ticketId, seatNumber, newSeatNumber, seatMapVersion })
          }
          onSuccess={showResult}
        />
      )}
    </TicketLoader>
  );
}

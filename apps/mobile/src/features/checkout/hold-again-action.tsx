import type { Ticket } from '@bus/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { getJourneyChoice } from '../seat-map/journey';
import { useLazyGetSeatMapQuery } from '../seat-map/seat-map-api';
import { useHoldSeatsMutation } from './sales-api';

interface HoldAgainActionProps {
  expiredTicket: Ticket;
  onHeld: (ticketId: string) => void;
}

/** Replaces an expired hold with a new one on the same seats. */
export function HoldAgainAction({ expiredTicket, onHeld }: HoldAgainActionProps): ReactNode {
  const { t } = useTranslation();
  const [getSeatMap, seatMapQuery] = useLazyGetSeatMapQuery();
  const [holdSeats, hold] = useHoldSeatsMutation();
  const error = seatMapQuery.error ?? hold.error;

  async function holdAgain(): Promise<void> {
    const { tripId, fromStopId, toStopId, seatNumbers } = expiredTicket;
    const { data: seatMap } = await getSeatMap({ tripId, fromStopId, toStopId });
    if (seatMap === undefined) return;
    const { seatMapVersion } = seatMap;
    const { data: ticket } = await holdSeats({
      ...getJourneyChoice(expiredTicket),
      tripId,
      seatNumbers,
      seatMapVersion,
    });
    if (ticket !== undefined) onHeld(ticket.id);
  }

  function returnToSeatMap(): void {
    const params = { tripId: expiredTicket.tripId, ...getJourneyChoice(expiredTicket) };
    router.dismissTo({ pathname: '/trips/[tripId]/seats', params });
  }

  return (
    <>
      {error === undefined ? <Notice message={t('checkout.expired')} /> : <ErrorNotice error={error} />}
      {convertToApiError(error).code === 'SEAT_TAKEN' ? (
        <Button label={t('reschedule.pickAgain')} onPress={returnToSeatMap} />
      ) : (
        <Button
          label={t('checkout.holdAgain')}
          isLoading={seatMapQuery.isFetching || hold.isLoading}
          onPress={holdAgain}
        />
      )}
    </>
  );
}

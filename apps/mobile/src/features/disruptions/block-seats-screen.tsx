import { type Seat, type SeatMapQuery, SECOND_MS, type Trip } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePolling } from '../../api/use-polling';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { QueryFallback, QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useGetTripQuery } from '../departures/departures-api';
import { formatTripSummary } from '../departures/format-trip';
import { cartCleared, seatAdded, seatsRemoved, selectCartSeatNumbers } from '../seat-map/cart-slice';
import { SeatGrid, SeatGridSkeleton } from '../seat-map/seat-grid';
import { useGetSeatMapQuery } from '../seat-map/seat-map-api';
import { BlockSheet, UnblockSheet } from './block-sheets';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the segment that is still on sale, or the last leg when none is. */
function findRemainingSegment({ stops }: Trip): SeatMapQuery | undefined {
  const fromStop = stops.slice(0, -1).find((stop) => stop.status !== 'departed') ?? stops.at(-2);
  const toStop = stops.at(-1);
  return fromStop && toStop && { fromStopId: fromStop.stopId, toStopId: toStop.stopId };
}

export function BlockSeatsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const tripQuery = useGetTripQuery(tripId);
  const trip = tripQuery.currentData;
  const segment = trip && findRemainingSegment(trip);
  const seatMapQuery = useGetSeatMapQuery(
    segment ? { tripId, ...segment } : skipToken,
    usePolling(REFRESH_INTERVAL_MS),
  );
  const selectedSeatNumbers = useSelector(selectCartSeatNumbers);
  const seats = seatMapQuery.currentData?.seats;
  const [seatNumbersToBlock, setSeatNumbersToBlock] = useState<string[] | null>(null);
  const [seatToUnblock, setSeatToUnblock] = useState<Seat | null>(null);

  // SeatGrid shows the cart as its selection, so the cart is emptied on both entry and exit.
  useEffect(() => {
    dispatch(cartCleared());
    return () => void dispatch(cartCleared());
  }, [dispatch]);

  // A selected seat that a counter has since taken would make the server refuse the whole selection.
  useEffect(() => {
    const takenSeats = seats?.filter((seat) => seat.status !== 'free') ?? [];
    dispatch(seatsRemoved(takenSeats.map((seat) => seat.seatNumber)));
  }, [dispatch, seats]);

  function handleSeatPress(seat: Seat): void {
    haptics.signalSelection();
    if (selectedSeatNumbers.includes(seat.seatNumber)) dispatch(seatsRemoved([seat.seatNumber]));
    else if (seat.status === 'free') dispatch(seatAdded(seat.seatNumber));
    else if (seat.status === 'blocked') setSeatToUnblock(seat);
    else router.push(`/tickets/${seat.ticketId}`);
  }

  const footer = (
    <>
      <Text variant="caption" color="secondaryText" align="center">
        {t('disruptions.block.help')}
      </Text>
      <Button
        label={t('disruptions.block.action', { count: selectedSeatNumbers.length })}
        isDisabled={selectedSeatNumbers.length === 0}
        onPress={() => setSeatNumbersToBlock(selectedSeatNumbers)}
      />
    </>
  );

  return (
    <Screen
      title={t('disruptions.block.title')}
      subtitle={trip && formatTripSummary(trip, today)}
      footer={seatMapQuery.currentData && footer}
    >
      <ScreenContent onRefresh={segment && seatMapQuery.refetch}>
        {segment === undefined ? (
          <QueryFallback query={tripQuery} skeleton={<SeatGridSkeleton />} />
        ) : (
          <QueryView query={seatMapQuery} skeleton={<SeatGridSkeleton />}>
            {(seatMap) => <SeatGrid seatMap={seatMap} onSeatPress={handleSeatPress} />}
          </QueryView>
        )}
      </ScreenContent>
      {seatNumbersToBlock && (
        <BlockSheet
          tripId={tripId}
          fromStopId={segment?.fromStopId}
          seatNumbers={seatNumbersToBlock}
          onBlocked={() => dispatch(cartCleared())}
          onClose={() => setSeatNumbersToBlock(null)}
        />
      )}
      {seatToUnblock && (
        <UnblockSheet tripId={tripId} seat={seatToUnblock} onClose={() => setSeatToUnblock(null)} />
      )}
    </Screen>
  );
}

import type { Seat } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCoach, formatDateTime } from '../../i18n/format';
import { useToday } from '../../state/use-server-time';
import { QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { showWarningToast } from '../../ui/toast';
import { LiveBadge } from '../trip-changes/live-badge';
import { CartSummary } from './cart-summary';
import { HoldSheet } from './hold-sheet';
import { type JourneyChoice, resolveJourneyPoints } from './journey';
import { PointPickers, SegmentPicker } from './journey-pickers';
import { SeatGrid, SeatGridSkeleton } from './seat-grid';
import { useCart } from './use-cart';
import { useSeatMap } from './use-seat-map';

export function SeatMapScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { tripId, ...initialChoice } = useLocalSearchParams<JourneyChoice & { tripId: string }>();
  const [choice, setChoice] = useState<JourneyChoice>(initialChoice);
  const [openHoldId, setOpenHoldId] = useState<string | null>(null);
  const query = useSeatMap(tripId, choice);
  const seatMap = query.currentData;
  const points = seatMap && resolveJourneyPoints(seatMap.trip, choice);
  const openHoldSeats = seatMap?.seats.filter((seat) => seat.isOwnHold && seat.ticketId === openHoldId) ?? [];
  const toggleSeat = useCart(seatMap?.seats);
  const changeChoice = (changes: Partial<JourneyChoice>): void => setChoice({ ...choice, ...changes });

  const handleSeatPress = useCallback(
    (seat: Seat) => {
      if (seat.status === 'free') toggleSeat(seat.seatNumber);
      else if (seat.isOwnHold) setOpenHoldId(seat.ticketId);
      else if (seat.ticketId !== null) router.navigate(`/tickets/${seat.ticketId}`);
      else showWarningToast(t('seatMap.blocked', { seatNumber: seat.seatNumber, reason: seat.blockReason }));
    },
    [t, toggleSeat],
  );

  return (
    <Screen
      title={seatMap?.trip.routeName ?? t('seatMap.title')}
      subtitle={
        seatMap &&
        `${formatDateTime(points?.boarding?.expectedAt ?? seatMap.trip.departAt, today)} · ${formatCoach(seatMap.trip)}`
      }
      headerAccessory={query.error === undefined && <LiveBadge tripId={tripId} />}
      footer={
        seatMap &&
        points && (
          <>
            <PointPickers points={points} onChange={changeChoice} />
            <CartSummary seatMap={seatMap} choice={choice} points={points} />
          </>
        )
      }
    >
      <ScreenContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SeatGridSkeleton />}>
          {(data) => (
            <>
              <SegmentPicker seatMap={data} choice={choice} onChange={changeChoice} />
              <SeatGrid seatMap={data} onSeatPress={handleSeatPress} />
            </>
          )}
        </QueryView>
      </ScreenContent>
      {openHoldId !== null && openHoldSeats.length > 0 && (
        <HoldSheet
          ticketId={openHoldId}
          seatNumbers={openHoldSeats.map((seat) => seat.seatNumber)}
          onClose={() => setOpenHoldId(null)}
        />
      )}
    </Screen>
  );
}

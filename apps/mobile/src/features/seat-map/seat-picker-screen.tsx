import type { Seat, SeatMap, Ticket } from '@bus/contract';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatCoach, formatDateTime } from '../../i18n/format';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showErrorToast, showWarningToast } from '../../ui/toast';
import { LiveBadge } from '../trip-changes/live-badge';
import { cartCleared, selectCartSeatNumbers } from './cart-slice';
import { resolveJourneyPoints } from './journey';
import { SeatGrid, SeatGridSkeleton } from './seat-grid';
import { useCart } from './use-cart';
import { useSeatMap } from './use-seat-map';

interface SeatSelection {
  seatNumbers: string[];
  seatMapVersion: number;
}

interface PickerFooterProps {
  seatCount: number;
  prompt: string;
  submitLabel: string;
  isSubmitting: boolean;
  /** Claims the seats. */
  onSubmit: (selection: SeatSelection) => Promise<{ data?: Ticket; error?: unknown }>;
  onSuccess: (ticket: Ticket) => void;
}

function PickerFooter({
  seatMap: { seatMapVersion },
  seatCount,
  prompt,
  submitLabel,
  isSubmitting,
  onSubmit,
  onSuccess,
}: PickerFooterProps & { seatMap: SeatMap }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const seatNumbers = useSelector(selectCartSeatNumbers);

  async function submitSelection(): Promise<void> {
    const { data: ticket, error } = await onSubmit({ seatNumbers, seatMapVersion });
    if (ticket === undefined) {
      haptics.signalError();
      return showErrorToast(error);
    }
    dispatch(cartCleared());
    onSuccess(ticket);
  }

  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" color="secondaryText">
          {prompt}
        </Text>
        <Text variant="bodyStrong">{seatNumbers.join(', ') || t('seatMap.pickSeats')}</Text>
      </Column>
      <Button
        label={submitLabel}
        isDisabled={seatNumbers.length !== seatCount}
        isLoading={isSubmitting}
        onPress={submitSelection}
      />
    </Row>
  );
}

interface SeatPickerScreenProps extends PickerFooterProps {
  title: string;
  tripId: string;
  /** The ticket whose segment is shown. */
  ticket: Ticket;
}

/** A seat map for picking exactly `seatCount` seats for an existing ticket. */
export function SeatPickerScreen({
  title,
  tripId,
  ticket,
  ...footerProps
}: SeatPickerScreenProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useSeatMap(tripId, ticket);
  const seatMap = query.currentData;
  const boarding = seatMap && resolveJourneyPoints(seatMap.trip, ticket).boarding;
  const toggleSeat = useCart(seatMap?.seats, { ticketId: ticket.id, exactSeatCount: footerProps.seatCount });

  const handleSeatPress = useCallback(
    ({ seatNumber, status }: Seat) => {
      if (status === 'free') toggleSeat(seatNumber);
      else showWarningToast(t('tickets.seatNotFree', { seatNumber }));
    },
    [t, toggleSeat],
  );

  return (
    <Screen
      title={title}
      subtitle={
        seatMap && boarding && `${formatDateTime(boarding.expectedAt, today)} · ${formatCoach(seatMap.trip)}`
      }
      headerAccessory={query.error === undefined && <LiveBadge tripId={tripId} />}
      footer={seatMap && <PickerFooter {...footerProps} seatMap={seatMap} />}
    >
      <ScreenContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SeatGridSkeleton />}>
          {(data) => <SeatGrid seatMap={data} onSeatPress={handleSeatPress} />}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}

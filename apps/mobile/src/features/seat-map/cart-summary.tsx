import { HOLD_DURATION_MINUTES, type SeatMap, type Ticket } from '@bus/contract';
import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { useMoneyFormatter } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { useHoldSeatsMutation } from '../checkout/sales-api';
import { cartCleared, selectCartSeatNumbers } from './cart-slice';
import type { JourneyChoice, JourneyPoints } from './journey';

type HoldIntent = 'hold' | 'continue';

interface CartSummaryProps {
  seatMap: SeatMap;
  choice: JourneyChoice;
  points: JourneyPoints;
}

function findUnavailableReason({ seatMap, points }: CartSummaryProps): ParseKeys | undefined {
  if (seatMap.trip.status === 'cancelled') return 'errors.TRIP_CANCELLED';
  if (seatMap.fareCents === null) return 'errors.FARE_NOT_SET';
  if (points.boarding?.status === 'departed') return 'errors.TRIP_DEPARTED';
  return undefined;
}

/** The picked seats with their total, and the two ways to hold them. */
export function CartSummary(props: CartSummaryProps): ReactNode {
  const { seatMap, choice, points } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const formatMoney = useMoneyFormatter();
  const seatNumbers = useSelector(selectCartSeatNumbers);
  const [holdSeats] = useHoldSeatsMutation();
  const [activeIntent, setActiveIntent] = useState<HoldIntent | null>(null);

  const unavailableReason = findUnavailableReason(props);
  if (unavailableReason !== undefined) return <Notice message={t(unavailableReason)} />;
  if (points.boarding === undefined || points.dropping === undefined)
    return <Notice message={t('seatMap.noPointsReason')} />;
  const journey = {
    ...choice,
    boardingStopId: points.boarding.stopId,
    droppingStopId: points.dropping.stopId,
  };

  function showHold(ticket: Ticket, intent: HoldIntent): void {
    dispatch(cartCleared());
    if (intent === 'continue') router.navigate(`/tickets/${ticket.id}/checkout?shouldReleaseOnLeave=true`);
    else
      showSuccessToast(
        t('seatMap.held', { seats: ticket.seatNumbers.join(', '), minutes: HOLD_DURATION_MINUTES }),
      );
  }

  async function submitHold(intent: HoldIntent): Promise<void> {
    if (activeIntent !== null) return;
    setActiveIntent(intent);
    const { data: ticket, error } = await holdSeats({
      ...journey,
      tripId: seatMap.trip.id,
      seatNumbers,
      seatMapVersion: seatMap.seatMapVersion,
    });
    setActiveIntent(null);
    if (ticket !== undefined) return showHold(ticket, intent);
    haptics.signalError();
    showErrorToast(error);
  }

  const isEmpty = seatNumbers.length === 0;
  return (
    <Row canWrap justify="flex-end">
      {isEmpty ? (
        <Text variant="detail" color="secondaryText" isFlexible style={{ minWidth: 64 }}>
          {t('seatMap.pickSeats')}
        </Text>
      ) : (
        <Column style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text variant="caption" color="secondaryText">
            {seatNumbers.join(', ')}
          </Text>
          <Text variant="heading" isNumeric>
            {formatMoney((seatMap.fareCents ?? 0) * seatNumbers.length)}
          </Text>
        </Column>
      )}
      <Row>
        <Button
          variant="tinted"
          label={t('seatMap.hold')}
          isDisabled={isEmpty}
          isLoading={activeIntent === 'hold'}
          onPress={() => submitHold('hold')}
        />
        <Button
          label={t('seatMap.continue')}
          isDisabled={isEmpty}
          isLoading={activeIntent === 'continue'}
          onPress={() => submitHold('continue')}
        />
      </Row>
    </Row>
  );
}

import { MAX_SEATS_PER_TICKET, type Seat } from '@bus/contract';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../../services/services';
import { showWarningToast } from '../../ui/toast';
import { cartCleared, type CartState, seatAdded, seatsRemoved, selectCartSeatNumbers } from './cart-slice';

/**
 * Keeps the cart in step with `seats`, and returns a function that adds or removes one seat.
 * It reads the cart without subscribing, so that a tap does not re-render the screen.
 */
export function useCart(seats: Seat[] | undefined): (seatNumber: string) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useStore<{ cart: CartState }>();

  useEffect(() => () => void store.dispatch(cartCleared()), [store]);

  useEffect(() => {
    const cartSeatNumbers = selectCartSeatNumbers(store.getState());
    const takenSeats =
      seats?.filter((seat) => seat.status !== 'free' && cartSeatNumbers.includes(seat.seatNumber)) ?? [];
    if (takenSeats.length === 0) return;
    store.dispatch(seatsRemoved(takenSeats.map((seat) => seat.seatNumber)));
    if (takenSeats.some((seat) => !seat.isOwnHold)) showWarningToast(t('errors.SEAT_TAKEN'));
  }, [seats, store, t]);

  return useCallback(
    (seatNumber) => {
      const cartSeatNumbers = selectCartSeatNumbers(store.getState());
      haptics.signalSelection();
      if (cartSeatNumbers.includes(seatNumber)) store.dispatch(seatsRemoved([seatNumber]));
      else if (cartSeatNumbers.length < MAX_SEATS_PER_TICKET) store.dispatch(seatAdded(seatNumber));
      else showWarningToast(t('seatMap.seatLimit', { limit: MAX_SEATS_PER_TICKET }));
    },
    [haptics, store, t],
  );
}

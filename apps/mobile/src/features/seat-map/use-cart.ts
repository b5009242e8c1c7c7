import { MAX_SEATS_PER_TICKET, type Seat } from '@bus/contract';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../../services/services';
import { showWarningToast } from '../../ui/toast';
import { cartCleared, type CartState, seatAdded, seatsRemoved, selectCartSeatNumbers } from './cart-slice';

/** For picking the seats of an existing ticket. */
interface CartOptions {
  /** A seat that goes to this ticket is not reported as taken. */
  ticketId?: string;
  /** Once the cart has this many seats, a new seat replaces the oldest. */
  exactSeatCount?: number;
}

/**
 * Keeps the cart in step with `seats`, and returns a function that adds or removes one seat.
 * It reads the cart without subscribing, so that a tap does not re-render the screen.
 */
export function useCart(
  seats: Seat[] | undefined,
  { ticketId, exactSeatCount }: CartOptions = {},
): (seatNumber: string) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useStore<{ cart: CartState }>();
  const isFocused = useIsFocused();

  // A seat map can open above another one. The cart belongs to the one on top.
  useEffect(() => {
    store.dispatch(cartCleared());
    return () => void store.dispatch(cartCleared());
  }, [store]);

  useEffect(() => {
    if (!isFocused) return;
    const cartSeatNumbers = selectCartSeatNumbers(store.getState());
    const takenSeats =
      seats?.filter((seat) => seat.status !== 'free' && cartSeatNumbers.includes(seat.seatNumber)) ?? [];
    if (takenSeats.length === 0) return;
    store.dispatch(seatsRemoved(takenSeats.map((seat) => seat.seatNumber)));
    if (takenSeats.some((seat) => !seat.isOwnHold && seat.ticketId !== ticketId))
      showWarningToast(t('errors.SEAT_TAKEN'));
  }, [isFocused, seats, store, t, ticketId]);

  return useCallback(
    (seatNumber) => {
      const cartSeatNumbers = selectCartSeatNumbers(store.getState());
      haptics.signalSelection();
      if (cartSeatNumbers.includes(seatNumber)) {
        store.dispatch(seatsRemoved([seatNumber]));
      } else if (cartSeatNumbers.length === exactSeatCount) {
        store.dispatch(seatsRemoved(cartSeatNumbers.slice(0, 1)));
        store.dispatch(seatAdded(seatNumber));
      } else if (cartSeatNumbers.length < MAX_SEATS_PER_TICKET) {
        store.dispatch(seatAdded(seatNumber));
      } else {
        showWarningToast(t('seatMap.seatLimit', { limit: MAX_SEATS_PER_TICKET }));
      }
    },
    [exactSeatCount, haptics, store, t],
  );
}

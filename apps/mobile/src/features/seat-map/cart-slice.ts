import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CartState {
  seatNumbers: string[];
}

const initialState: CartState = { seatNumbers: [] };

/** The seats picked on the open seat map. Each seat subscribes to its own entry, so a tap re-renders one seat. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    seatAdded(state, { payload: seatNumber }: PayloadAction<string>) {
      state.seatNumbers.push(seatNumber);
    },
    seatsRemoved(state, { payload: seatNumbers }: PayloadAction<string[]>) {
      state.seatNumbers = state.seatNumbers.filter((seatNumber) => !seatNumbers.includes(seatNumber));
    },
    cartCleared: () => initialState,
  },
  selectors: {
    selectCartSeatNumbers: (state) => state.seatNumbers,
  },
});

export const { seatAdded, seatsRemoved, cartCleared } = cartSlice.actions;
export const { selectCartSeatNumbers } = cartSlice.selectors;

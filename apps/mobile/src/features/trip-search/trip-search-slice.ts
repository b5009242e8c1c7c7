import type { StopReference } from '@bus/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../../state/session-slice';

/** The agent's choices. An undefined value means its default. */
export interface TripSearchChoices {
  origin?: StopReference | null;
  destination?: StopReference | null;
  date?: string;
}

const initialState: TripSearchChoices = {};

export const tripSearchSlice = createSlice({
  name: 'tripSearch',
  initialState,
  reducers: {
    searchChanged: (state, { payload }: PayloadAction<TripSearchChoices>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectSearchChoices: (state) => state },
});

export const { selectSearchChoices } = tripSearchSlice.selectors;

export const { searchChanged } = tripSearchSlice.actions;

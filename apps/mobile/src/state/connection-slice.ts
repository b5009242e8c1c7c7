import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

const initialState: ConnectionState = { hasNetwork: true, isServerReachable: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
    },
    serverReachabilityChanged(state, { payload: isServerReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isServerReachable;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;

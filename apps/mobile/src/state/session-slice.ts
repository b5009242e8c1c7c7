import type { Actor, Session } from '@bus/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'inactive' | 'expired';

export interface SessionState {
  isRestored: boolean;
  token: string | null;
  /** Outlives the token, because screens render once more while the router removes them. */
  actor: Actor | null;
  signOutReason: SignOutReason | null;
  /** True while a request that replaces the token is in flight. The server then refuses the old token. */
  isRotatingToken: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  token: null,
  actor: null,
  signOutReason: null,
  isRotatingToken: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: { token, ...actor } }: PayloadAction<Session>) => ({
      isRestored: true,
      token,
      actor,
      signOutReason: null,
      isRotatingToken: false,
    }),
    /** The reason is null when the app starts without a stored session. */
    sessionEnded(state, { payload: reason }: PayloadAction<SignOutReason | null>) {
      state.isRestored = true;
      state.token = null;
      state.signOutReason = reason;
    },
    actorRefreshed(state, { payload: actor }: PayloadAction<Actor>) {
      state.actor = actor;
    },
    tokenRotationStarted(state) {
      state.isRotatingToken = true;
    },
    tokenRotationFailed(state) {
      state.isRotatingToken = false;
    },
  },
  selectors: {
    selectActor: (state) => state.actor,
    selectToken: (state) => state.token,
    selectIsSessionRestored: (state) => state.isRestored,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { sessionStarted, sessionEnded, actorRefreshed, tokenRotationStarted, tokenRotationFailed } =
  sessionSlice.actions;
export const { selectActor, selectToken, selectIsSessionRestored, selectSignOutReason } =
  sessionSlice.selectors;

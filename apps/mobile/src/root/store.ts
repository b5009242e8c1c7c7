import { combineSlices, configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { printerSettingsSlice } from '../features/printing/printer-settings-slice';
import { cartSlice } from '../features/seat-map/cart-slice';
import { eraseStoredSession, storeSession } from '../features/session/stored-session';
import { tripSearchSlice } from '../features/trip-search/trip-search-slice';
import type { Services } from '../services/services';
import { connectionSlice } from '../state/connection-slice';
import type { AppDispatch, CoreState } from '../state/core-state';
import { pendingRequestsSlice } from '../state/pending-requests-slice';
import { serverClockSlice } from '../state/server-clock-slice';
import { actorRefreshed, sessionEnded, sessionSlice, sessionStarted } from '../state/session-slice';

// prettier-ignore
const rootReducer = combineSlices(
  api,
  cartSlice,
  connectionSlice,
  pendingRequestsSlice,
  printerSettingsSlice,
  serverClockSlice,
  sessionSlice,
  tripSearchSlice,
);

export type AppStore = Store<ReturnType<typeof rootReducer>> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<CoreState, AppDispatch>();
  listeners.startListening({
    predicate: (action) => sessionStarted.match(action) || actorRefreshed.match(action),
    effect: (_action, { dispatch }) => dispatch(storeSession()),
  });
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([dispatch(eraseStoredSession()), services.offlineCache.eraseStore()]);
    },
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole query cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, api.middleware),
  });
}

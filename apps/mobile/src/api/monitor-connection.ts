import { setupListeners } from '@reduxjs/toolkit/query';
import type { Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { Connectivity } from '../services/connectivity';
import { networkChanged, selectIsOnline } from '../state/connection-slice';
import type { AppDispatch, CoreState } from '../state/core-state';
import { sendRequest } from './send-request';

const PROBE_INTERVAL_MS = 5000;

type CoreStore = Pick<Store<CoreState>, 'getState' | 'subscribe'> & { dispatch: AppDispatch };

/** Tracks the network, the server and the foreground state for RTK Query. Returns a function that stops. */
export function monitorConnection(store: CoreStore, connectivity: Connectivity): () => void {
  const { dispatch } = store;
  const probeUnreachableServer = (): void => {
    if (!store.getState().connection.isServerReachable) void dispatch(sendRequest({ path: 'health' }));
  };

  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    let wasOnline = true;
    const unsubscribeFromStore = store.subscribe(() => {
      const isOnline = selectIsOnline(store.getState());
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const unsubscribeFromNetwork = connectivity.subscribe((hasNetwork) => {
      dispatch(networkChanged(hasNetwork));
      probeUnreachableServer();
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? onFocus() : onFocusLost());
    });
    const probeTimer = setInterval(() => {
      if (AppState.currentState !== 'background') probeUnreachableServer();
    }, PROBE_INTERVAL_MS);

    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(probeTimer);
    };
  });
}

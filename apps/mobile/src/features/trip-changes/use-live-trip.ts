import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../api/api';
import { useServices } from '../../services/services';
import { selectIsOnline } from '../../state/connection-slice';
import { useAppDispatch } from '../../state/core-state';
import { selectToken } from '../../state/session-slice';
import { useIsForeground } from '../../state/use-is-foreground';
import { createThrottle } from './throttle';
import { subscribeToTrip } from './trip-socket';

const MIN_REFRESH_INTERVAL_MS = 500;

function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/v1/trip-changes`;
}

/** Refreshes a trip's queries when it changes, while the screen is visible. Returns whether it is subscribed. */
export function useLiveTrip(tripId: string): boolean {
  const dispatch = useAppDispatch();
  const { apiUrl, createWebSocket } = useServices();
  const token = useSelector(selectToken);
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const shouldSubscribe = isOnline && isFocused && isForeground;
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    if (!shouldSubscribe || token === null) return;
    const invalidateTrip = (): void =>
      void dispatch(api.util.invalidateTags([{ type: 'Trips', id: tripId }]));
    const throttle = createThrottle(invalidateTrip, MIN_REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToTrip({
      createSocket: () => createWebSocket(getSocketUrl(apiUrl)),
      token,
      tripId,
      onStale: throttle.requestCall,
      onLiveChange: setIsLive,
    });
    return () => {
      unsubscribe();
      throttle.cancelCall();
    };
  }, [apiUrl, createWebSocket, dispatch, shouldSubscribe, token, tripId]);

  return isLive;
}

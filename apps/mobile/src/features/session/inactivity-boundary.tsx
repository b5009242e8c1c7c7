import { SECOND_MS } from '@bus/contract';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { AppState, View } from 'react-native';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { signOut } from './sign-out';
import { isIdleTimeoutReached, readLastActivityMs, writeLastActivityMs } from './stored-session';

const ACTIVITY_RESOLUTION_MS = 30 * SECOND_MS;

/** Signs the user out 12 hours after the last touch inside it. Requests do not count as activity. */
export function InactivityBoundary({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { keyValueStore } = useServices();
  const lastActivityMs = useRef<number>(null);

  const signOutIfIdle = useCallback((): boolean => {
    const isIdle = lastActivityMs.current !== null && isIdleTimeoutReached(lastActivityMs.current);
    if (isIdle) dispatch(signOut('inactive'));
    return isIdle;
  }, [dispatch]);

  useEffect(() => {
    void readLastActivityMs(keyValueStore).then((storedTimeMs) => {
      lastActivityMs.current ??= storedTimeMs;
    });
    const timer = setInterval(signOutIfIdle, ACTIVITY_RESOLUTION_MS);
    const subscription = AppState.addEventListener('change', signOutIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [keyValueStore, signOutIfIdle]);

  /** Returns true to capture the touch, which keeps it from the control under it. */
  function handleTouch(): boolean {
    if (signOutIfIdle()) return true;
    if (Math.abs(Date.now() - (lastActivityMs.current ?? 0)) >= ACTIVITY_RESOLUTION_MS) {
      lastActivityMs.current = Date.now();
      void writeLastActivityMs(keyValueStore, lastActivityMs.current);
    }
    return false;
  }

  return (
    <View style={{ flex: 1 }} onStartShouldSetResponderCapture={handleTouch}>
      {children}
    </View>
  );
}

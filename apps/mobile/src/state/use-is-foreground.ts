import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The app also counts as in the foreground while a system overlay covers it on iOS. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

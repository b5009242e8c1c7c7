import { useIsFocused } from 'expo-router';

interface PollingOptions {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
}

/** Returns query options that poll only while the screen is on top and the app is in the foreground. */
export function usePolling(intervalMs: number): PollingOptions {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}

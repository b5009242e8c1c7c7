import { getTimestampDate, SECOND_MS } from '@bus/contract';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import type { CoreState } from './core-state';
import type { ServerClockState } from './server-clock-slice';

const TICK_INTERVAL_MS = 500;

// Every row of a list can subscribe, so the listeners share one timer.
const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(onTick: () => void): () => void {
  if (tickListeners.size === 0)
    tickTimer = setInterval(() => tickListeners.forEach((listener) => listener()), TICK_INTERVAL_MS);
  tickListeners.add(onTick);
  return () => {
    tickListeners.delete(onTick);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

function useServerClock(): ServerClockState {
  return useSelector((state: CoreState) => state.serverClock);
}

/** Returns today's business date by the server's clock, and re-renders when it changes. */
export function useToday(): string {
  const { skewMs, utcOffsetMs } = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () =>
    getTimestampDate(new Date(Date.now() + skewMs + utcOffsetMs).toISOString()),
  );
}

/** Re-renders every second, so call it only in a component that shows the countdown. */
export function useSecondsUntil(timestamp: string): number {
  const { skewMs } = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.floor((Date.parse(timestamp) - Date.now() - skewMs) / SECOND_MS)),
  );
}

/** Re-renders once, when the server's clock reaches `timestamp`. */
export function useHasPassed(timestamp: string | null): boolean {
  const { skewMs } = useServerClock();
  return useSyncExternalStore(
    subscribeToTicks,
    () => timestamp !== null && Date.now() + skewMs >= Date.parse(timestamp),
  );
}

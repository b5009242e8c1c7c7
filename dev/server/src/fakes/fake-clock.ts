import type { Clock } from '@bus/server/services/clock';

export interface FakeClock extends Clock {
  advanceBy(durationMs: number): void;
  /** Stops the clock at `instant`. From then on only `advanceBy` moves it. */
  freezeAt(instant: Date): void;
}

/** Follows the system time until it is frozen. */
export function createFakeClock(): FakeClock {
  let frozenTimeMs: number | undefined;
  let offsetMs = 0;
  return {
    now: () => new Date((frozenTimeMs ?? Date.now()) + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    freezeAt(instant) {
      frozenTimeMs = instant.getTime();
      offsetMs = 0;
    },
  };
}

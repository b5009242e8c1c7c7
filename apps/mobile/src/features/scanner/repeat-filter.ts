const REPEAT_INTERVAL_MS = 2000;

export interface RepeatFilter {
  /** Whether `code` was recorded within the last two seconds, which means that it never left the view. */
  isRepeat(code: string, nowMs: number): boolean;
  recordCode(code: string, nowMs: number): void;
}

export function createRepeatFilter(): RepeatFilter {
  const lastSeenMsByCode = new Map<string, number>();
  return {
    isRepeat(code, nowMs) {
      const lastSeenMs = lastSeenMsByCode.get(code);
      return lastSeenMs !== undefined && nowMs - lastSeenMs < REPEAT_INTERVAL_MS;
    },
    recordCode(code, nowMs) {
      lastSeenMsByCode.set(code, nowMs);
    },
  };
}

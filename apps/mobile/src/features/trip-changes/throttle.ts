interface Throttle {
  requestCall: () => void;
  cancelCall: () => void;
}

/** Calls `callback` at once, then at most once every `intervalMs`. A call always follows the last request. */
export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCallPending = false;

  function requestCall(): void {
    isCallPending = timer !== undefined;
    if (isCallPending) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (isCallPending) requestCall();
    }, intervalMs);
    callback();
  }

  return { requestCall, cancelCall: () => clearTimeout(timer) };
}

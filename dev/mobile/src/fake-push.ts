import type { Push, PushRegistration } from '@bus/mobile/src/services/push';

export interface FakePush extends Push {
  pushToken: string;
  setStatus(status: PushRegistration['status']): void;
  receivePush(): void;
  tapPush(data: unknown): void;
}

/** Starts as a terminal without a push service. Opening Settings grants the permission. */
export function createFakePush(): FakePush {
  const pushToken = `ExponentPushToken[fake-${Math.random().toString(36).slice(2)}]`;
  const arrivalListeners = new Set<() => void>();
  const tapListeners = new Set<(data: unknown) => void>();
  const pendingTaps: unknown[] = [];
  let status: PushRegistration['status'] = 'unavailable';

  function setStatus(newStatus: PushRegistration['status']): void {
    status = newStatus;
  }

  return {
    pushToken,
    setStatus,
    registerDevice: async () => (status === 'granted' ? { status, pushToken } : { status }),
    openSettings: async () => setStatus('granted'),
    subscribeToArrivals(listener) {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      for (const data of pendingTaps.splice(0)) listener(data);
      return () => tapListeners.delete(listener);
    },
    receivePush() {
      for (const listener of arrivalListeners) listener();
    },
    tapPush(data) {
      if (tapListeners.size === 0) pendingTaps.push(data);
      for (const listener of tapListeners) listener(data);
    },
  };
}

import type { Connectivity } from '@bus/mobile/src/services/connectivity';

export interface FakeConnectivity extends Connectivity {
  setHasNetwork(hasNetwork: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(hasNetwork: boolean) => void>();
  let hasNetwork = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(hasNetwork);
      return () => listeners.delete(listener);
    },
    setHasNetwork(value) {
      hasNetwork = value;
      for (const listener of listeners) listener(value);
    },
  };
}

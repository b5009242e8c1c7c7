import { WebSocket } from 'ws';

export function createNodeWebSocket(url) {
  return new WebSocket(url);
}

/** Pass it to `renderApp` as `createWebSocket` when a test needs a seat map that is out of date. */
export function createUnconnectedWebSocket() {
  return { close: () => undefined };
}

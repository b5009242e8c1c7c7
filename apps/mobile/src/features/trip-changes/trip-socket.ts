import {
  parseJsonMessage,
  SECOND_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type SubscribeMessage,
  type TripMessage,
  tripMessageSchema,
} from '@bus/contract';

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
// A connection that loses its network reports no close, so two missed heartbeats count as one.
const MESSAGE_TIMEOUT_MS = 2 * SOCKET_HEARTBEAT_INTERVAL_MS + 5 * SECOND_MS;
const FINAL_CLOSE_CODES = [SOCKET_CLOSE_CODES.unauthenticated, SOCKET_CLOSE_CODES.tripNotFound];

interface TripSocketOptions extends Omit<SubscribeMessage, 'type'> {
  createSocket: () => WebSocket;
  /** Called when the trip may differ from its last response. */
  onStale: () => void;
  onLiveChange: (isLive: boolean) => void;
}

/** Exponential backoff. The jitter spreads the reconnections after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Subscribes to a trip's changes, and reconnects after a failure. Returns a function that unsubscribes. */
export function subscribeToTrip({
  createSocket,
  token,
  tripId,
  onStale,
  onLiveChange,
}: TripSocketOptions): () => void {
  const subscribeMessage: SubscribeMessage = { type: 'subscribe', token, tripId };
  let socket: WebSocket;
  let messageTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = createSocket();
    socket.onopen = () => socket.send(JSON.stringify(subscribeMessage));
    socket.onmessage = (event) => handleMessage(parseJsonMessage(tripMessageSchema, String(event.data)));
    socket.onclose = (event) => handleClose(event.code);
    // A close event follows every error event.
    socket.onerror = () => undefined;
    restartMessageTimer();
  }

  function closeSocket(): void {
    clearTimeout(messageTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    onLiveChange(false);
  }

  function scheduleReconnect(): void {
    closeSocket();
    reconnectTimer = setTimeout(openSocket, calculateReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function restartMessageTimer(): void {
    clearTimeout(messageTimer);
    messageTimer = setTimeout(scheduleReconnect, MESSAGE_TIMEOUT_MS);
  }

  function handleMessage(message: TripMessage | undefined): void {
    restartMessageTimer();
    if (message?.type === 'changed') onStale();
    if (message?.type === 'interrupted') onLiveChange(false);
    if (message?.type === 'subscribed') {
      failureCount = 0;
      onLiveChange(true);
      onStale();
    }
  }

  function handleClose(code: number): void {
    if (!FINAL_CLOSE_CODES.includes(code)) return scheduleReconnect();
    closeSocket();
    // The refresh gets the same refusal over HTTP, which signs the user out or shows the error.
    onStale();
  }

  openSocket();
  return closeSocket;
}

import {
  parseJsonMessage,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type SocketCloseReason,
  type SubscribeMessage,
  subscribeMessageSchema,
} from '@bus/contract';
import type { WebSocket } from '@fastify/websocket';
import type { Dependencies } from '../../../context';
import { AppError } from '../../../errors';
import { closeSocket } from '../../../http/web-sockets';
import { hashText } from '../../../values/hash';
import { authenticateToken } from '../../identity/sessions';
import { getTripRecord } from '../queries';
import { sendMessage, type SubscriptionRegistry } from './subscriptions';

const SUBSCRIBE_TIMEOUT_MS = 5000;
const MAX_SOCKET_COUNT_PER_USER = 50;

/** The ping frame detects a lost client. A client cannot observe frames, so it gets a heartbeat message too. */
function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, SOCKET_HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}

async function subscribeToTrip(
  dependencies: Dependencies,
  registry: SubscriptionRegistry,
  socket: WebSocket,
  { token, tripId }: SubscribeMessage,
): Promise<void> {
  const { user, company } = await authenticateToken(dependencies, token);
  const trip = await getTripRecord(dependencies.db, company.id, tripId);
  if (socket.readyState !== socket.OPEN) return;
  if (registry.countByUser(user.id) >= MAX_SOCKET_COUNT_PER_USER)
    return closeSocket(socket, 'tooManySockets');

  registry.add({ socket, tripId: trip.id, userId: user.id, sessionTokenHash: hashText(token) });
  sendMessage(socket, { type: dependencies.tripChangeBus.isConnected() ? 'subscribed' : 'interrupted' });
}

function getCloseReason(error: unknown): SocketCloseReason {
  if (error instanceof AppError && error.code === 'UNAUTHENTICATED') return 'unauthenticated';
  if (error instanceof AppError && error.code === 'NOT_FOUND') return 'tripNotFound';
  return 'tryAgainLater';
}

/** Waits for the subscribe message of a new socket, and adds the socket to `registry` if it is authorized. */
export function acceptSocket(
  dependencies: Dependencies,
  registry: SubscriptionRegistry,
  socket: WebSocket,
): void {
  startHeartbeat(socket);
  const subscribeTimer = setTimeout(() => closeSocket(socket, 'subscribeTimeout'), SUBSCRIBE_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(subscribeTimer));

  socket.once('message', (data: Buffer) => {
    clearTimeout(subscribeTimer);
    socket.once('message', () => closeSocket(socket, 'invalidMessage'));
    const message = parseJsonMessage(subscribeMessageSchema, data.toString());
    if (message === undefined) return closeSocket(socket, 'invalidMessage');

    subscribeToTrip(dependencies, registry, socket, message).catch((error: unknown) => {
      const reason = getCloseReason(error);
      if (reason === 'tryAgainLater') dependencies.logger.warn({ err: error }, 'Trip subscription failed');
      closeSocket(socket, reason);
    });
  });
}

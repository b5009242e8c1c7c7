import type { TripMessage } from '@bus/contract';
import type { Dependencies } from '../../../context';
import { createValidationError } from '../../../errors';
import type { Api } from '../../../http/api';
import { closeSocket } from '../../../http/web-sockets';
import type { TripChangeBus } from '../../../services/trip-change-bus';
import { selectActiveSessions } from '../../notifications/active-sessions';
import { acceptSocket } from './accept-socket';
import { sendMessage, type Subscription, SubscriptionRegistry } from './subscriptions';

const MAX_SOCKET_COUNT = 10_000;
const SESSION_CHECK_INTERVAL_MS = 5000;

function broadcastMessage(subscriptions: Subscription[], message: TripMessage): void {
  for (const { socket } of subscriptions) sendMessage(socket, message);
}

function forwardBusEvents({ events }: TripChangeBus, registry: SubscriptionRegistry): void {
  events.on('change', ({ tripId, seatMapVersion }) =>
    broadcastMessage(registry.listByTrip(tripId), { type: 'changed', seatMapVersion }),
  );
  events.on('disconnect', () => broadcastMessage(registry.listAll(), { type: 'interrupted' }));
  events.on('connect', () => broadcastMessage(registry.listAll(), { type: 'subscribed' }));
}

async function closeSocketsOfEndedSessions(
  dependencies: Dependencies,
  subscriptions: Subscription[],
): Promise<void> {
  if (subscriptions.length === 0) return;
  const tokenHashes = subscriptions.map((subscription) => subscription.sessionTokenHash);
  const activeSessions = await selectActiveSessions(dependencies)
    .select('session.tokenHash')
    .where((eb) => eb('session.tokenHash', '=', eb.fn.any(eb.val(tokenHashes))))
    .execute();

  const activeTokenHashes = new Set(activeSessions.map((session) => session.tokenHash));
  for (const { socket, sessionTokenHash } of subscriptions) {
    if (!activeTokenHashes.has(sessionTokenHash)) closeSocket(socket, 'unauthenticated');
  }
}

export function registerTripChangeEndpoints(api: Api): void {
  const { dependencies } = api;
  const registry = new SubscriptionRegistry();
  forwardBusEvents(dependencies.tripChangeBus, registry);

  const sessionCheckTimer = setInterval(() => {
    closeSocketsOfEndedSessions(dependencies, registry.listAll()).catch((error: unknown) => {
      dependencies.logger.warn({ err: error }, 'The session check of open sockets failed');
    });
  }, SESSION_CHECK_INTERVAL_MS).unref();
  api.addHook('onClose', async () => clearInterval(sessionCheckTimer));

  api.route({
    method: 'GET',
    url: '/trip-changes',
    // The first message carries the token, which keeps it out of URLs and proxy logs.
    config: { permission: 'public' },
    schema: { summary: "Open a WebSocket that reports a trip's changes. Its first message authenticates it" },
    handler: () => {
      throw createValidationError('upgrade', 'must be "websocket"');
    },
    wsHandler: (socket) => {
      if (api.websocketServer.clients.size > MAX_SOCKET_COUNT) closeSocket(socket, 'tooManySockets');
      else acceptSocket(dependencies, registry, socket);
    },
  });
}

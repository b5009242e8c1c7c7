import { SOCKET_CLOSE_CODES, type SocketCloseReason } from '@bus/contract';
import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { Api } from './api';

const MAX_MESSAGE_BYTES = 1024;
// Limits how long a peer that never answers a close frame can delay a shutdown.
const CLOSE_TIMEOUT_MS = 1000;
const SERVER_OPTIONS = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };

export function closeSocket(socket: WebSocket, reason: SocketCloseReason): void {
  socket.close(SOCKET_CLOSE_CODES[reason], reason);
}

/** Call it on the root instance, so that an upgrade request to any other endpoint is also closed. */
export function registerWebSockets(api: Api): void {
  api.register(fastifyWebsocket, {
    options: SERVER_OPTIONS,
    // A socket error is a peer's protocol violation, and ws has already started to close that socket.
    errorHandler: (error, _socket, request) => request.log.info({ err: error }, 'WebSocket protocol error'),
    preClose: async () => {
      for (const socket of api.websocketServer.clients) closeSocket(socket, 'serverShutdown');
      api.websocketServer.close();
    },
  });
}

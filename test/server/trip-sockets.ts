import { on, once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { getServerUrl } from '../api-client';

/** Opens a trip change socket that closes when the test ends. `options` go to the ws client. */
export async function openSocket({ serverUrl = getServerUrl(), ...options } = {}) {
  const socket = new WebSocket(`${serverUrl}/v1/trip-changes`, options);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    /** Resolves when the socket closes. */
    closeCode,
    sendText: (text) => socket.send(text),
    readMessage: async () => JSON.parse((await messages.next()).value[0]),
  };
}

export async function requestSubscription({ token }, trip, options) {
  const socket = await openSocket(options);
  socket.sendText(JSON.stringify({ type: 'subscribe', token, tripId: trip.id }));
  return socket;
}

/** Returns the socket once the server has confirmed the subscription. */
export async function subscribeToTrip(client, trip, options) {
  const socket = await requestSubscription(client, trip, options);
  let message = await socket.readMessage();
  while (message.type !== 'subscribed') message = await socket.readMessage();
  return socket;
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * Starts an HTTP server on a free loopback port for the current test, and records its requests.
 * `handleRequest({ method, url, headers, body })` returns `{ status, headers, body }`, or nothing to never answer.
 */
export async function startLoopbackServer(handleRequest) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const { method, headers } = incoming;
    const request = { method, headers, url: new URL(incoming.url, url), body: await text(incoming) };
    requests.push(request);
    const response = handleRequest(request);
    if (response) outgoing.writeHead(response.status ?? 200, response.headers).end(response.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });

  const { port } = server.address();
  const url = `http://127.0.0.1:${port}`;
  return { url, port, requests };
}

import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';

/** Node's own fetch. Under Jest the global one is a stub. */
export const nodeFetch = runInThisContext('fetch');

/** The address of the server that the current test file or Playwright worker started. */
export function getServerUrl() {
  return process.env.TEST_SERVER_URL;
}

/**
 * Creates an HTTP client whose methods resolve to `{ status, headers, body }`.
 * Each request carries a new Idempotency-Key unless `headers` has one.
 */
export function createApiClient({ token, serverUrl } = {}) {
  async function sendRequest(method, path, body, headers) {
    const response = await nodeFetch(`${serverUrl ?? getServerUrl()}${path}`, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'idempotency-key': randomUUID(),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    token,
    get: (path, query, headers) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path, headers) => sendRequest('DELETE', path, undefined, headers),
  };
}

export const anonymousClient = createApiClient();

/** Returns the body of a request that arranges a test, and throws if the server refused it. */
export async function readBody(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

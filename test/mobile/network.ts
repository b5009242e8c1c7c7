import { nodeFetch } from '../api-client';

/** "POST /v1/tickets" */
function formatRequestLine(request) {
  return `${request.method} ${new URL(request.url).pathname}`;
}

/** Creates a `fetch` that never answers a request whose "METHOD /path" does not match `allowedPattern`. */
export function createRestrictedFetch(allowedPattern) {
  return (request) =>
    allowedPattern.test(formatRequestLine(request)) ? nodeFetch(request) : new Promise(() => undefined);
}

/**
 * Creates a network that goes down with the first request to `pathSuffix`, until `isDown` is set to false.
 * `isDelivered` is whether the server receives that request. `requests` lists the requests to `pathSuffix`.
 */
export function createFailingNetwork(pathSuffix, { isDelivered }) {
  const network = {
    isDown: false,
    requests: [],
    async fetch(request) {
      if (request.url.endsWith(pathSuffix) && network.requests.push(request.clone()) === 1) {
        network.isDown = true;
        if (isDelivered) await nodeFetch(request);
      }
      if (network.isDown) throw new Error('fetch failed');
      return nodeFetch(request);
    },
  };
  return network;
}

/** Creates a network that delays the response to `pathSuffix` until `deliverResponse` is called. */
export function createDelayingNetwork(pathSuffix) {
  const network = {};
  const delivery = new Promise((resolve) => (network.deliverResponse = resolve));
  let reportResponse;
  network.serverResponded = new Promise((resolve) => (reportResponse = resolve));
  network.fetch = async (request) => {
    const response = await nodeFetch(request);
    if (request.url.endsWith(pathSuffix)) {
      reportResponse();
      await delivery;
    }
    return response;
  };
  return network;
}

import { SERVER_TIME_HEADER } from '@bus/contract';
import ky from 'ky';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { serverReachabilityChanged } from '../state/connection-slice';
import type { AppThunk } from '../state/core-state';
import { measureServerClock, serverClockMeasured } from '../state/server-clock-slice';
import { selectToken, sessionEnded } from '../state/session-slice';
import { type ApiError, convertToApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  /** Relative to the server's address, such as `v1/tickets`. */
  path: string;
  method?: 'get' | 'post' | 'put' | 'patch' | 'delete';
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
}

export type ApiResult = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

interface JsonResponse {
  isSuccess: boolean;
  serverTime: string | null;
  body: unknown;
}

/** Rejects if no complete JSON response arrives. Only a GET is retried. */
async function fetchJson(
  services: Services,
  request: ApiRequest,
  token: string | null,
): Promise<JsonResponse> {
  const { path, method = 'get', query, body, headers } = request;
  const pendingResponse = ky(path, {
    prefix: services.apiUrl,
    method,
    searchParams: query,
    json: body,
    headers: {
      'accept-language': i18n.language,
      authorization: token === null ? undefined : `Bearer ${token}`,
      ...headers,
    },
    timeout: REQUEST_TIMEOUT_MS,
    totalTimeout: REQUEST_TIMEOUT_MS,
    retry: method === 'get' ? 1 : 0,
    throwHttpErrors: false,
    // On a phone fetch rejects with a plain Error, and ky retries only this TypeError.
    fetch: (input) =>
      services.fetch(input).catch((cause: unknown) => {
        throw new TypeError('Network request failed', { cause });
      }),
  });
  const response = await pendingResponse;
  return {
    isSuccess: response.ok,
    serverTime: response.headers.get(SERVER_TIME_HEADER),
    // Unlike response.json(), ky's shortcut applies the timeout to the body.
    body: response.status === 204 ? null : await pendingResponse.json(),
  };
}

/** Sends a request, and updates the connection state, the server clock and the session from its outcome. */
export function sendRequest(request: ApiRequest): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, services) => {
    if (!getState().connection.hasNetwork) return { error: { code: 'NO_CONNECTION' } };
    const token = selectToken(getState());

    const response = await fetchJson(services, request, token).catch(() => null);
    dispatch(serverReachabilityChanged(response !== null));
    if (response === null) return { error: { code: 'NO_CONNECTION' } };
    if (response.serverTime !== null) dispatch(serverClockMeasured(measureServerClock(response.serverTime)));
    if (response.isSuccess) return { data: response.body };

    const error = convertToApiError(response.body);
    const { session } = getState();
    const isCurrentSession = token !== null && token === session.token && !session.isRotatingToken;
    if (error.code === 'UNAUTHENTICATED' && isCurrentSession) dispatch(sessionEnded('expired'));
    return { error };
  };
}

import { IDEMPOTENCY_KEY_HEADER } from '@bus/contract';
import type { AppThunk } from '../state/core-state';
import { type PendingRequest, requestStatusChanged } from '../state/pending-requests-slice';
import type { ApiError } from './api-error';
import { abortRequest, addPendingRequest, CHECK_INTERVAL_MS, removePendingRequest } from './pending-requests';
import { type ApiRequest, type ApiResult, sendRequest } from './send-request';

export type IdempotencyOptions = Pick<PendingRequest, 'kind' | 'ticketId'>;

// After these errors the transaction may or may not have committed.
const INCONCLUSIVE_ERROR_CODES: ApiError['code'][] = [
  'NO_CONNECTION',
  'DATABASE_UNAVAILABLE',
  'INTERNAL_ERROR',
];

/** Asks the server for the outcome until it answers, the user detaches the request, or the session ends. */
function waitForOutcome(key: string): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const isWaiting = (): boolean => {
      const { session, pendingRequests } = getState();
      return (
        session.token !== null &&
        pendingRequests.some((request) => request.key === key && request.status === 'checking')
      );
    };

    dispatch(requestStatusChanged({ key, status: 'checking' }));
    while (isWaiting()) {
      const outcome = await dispatch(abortRequest(key));
      if (!isWaiting()) break;
      if (outcome?.status === 'completed') return { data: outcome.response };
      if (outcome?.status === 'aborted') return { error: { code: 'REQUEST_ABORTED' } };
      await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS));
    }
    dispatch(requestStatusChanged({ key, status: 'detached' }));
    return { error: { code: 'OUTCOME_PENDING' } };
  };
}

/**
 * Sends a request that changes seats or money, exactly once. Its key is stored on the device first, so that a
 * lost response is resolved by asking the server, even after a restart, and never by sending again.
 */
export function sendIdempotentRequest(
  request: ApiRequest,
  options: IdempotencyOptions,
): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, { createRandomId }) => {
    if (!getState().connection.isServerReachable) await dispatch(sendRequest({ path: 'health' }));
    const { connection, session, serverClock } = getState();
    if (!connection.hasNetwork || !connection.isServerReachable) return { error: { code: 'NO_CONNECTION' } };
    if (session.actor === null) return { error: { code: 'UNAUTHENTICATED' } };

    const key = createRandomId();
    const sentAtMs = Date.now() + serverClock.skewMs;
    await dispatch(
      addPendingRequest({ ...options, key, userId: session.actor.user.id, sentAtMs, status: 'sending' }),
    );

    let result = await dispatch(sendRequest({ ...request, headers: { [IDEMPOTENCY_KEY_HEADER]: key } }));
    if (result.error && INCONCLUSIVE_ERROR_CODES.includes(result.error.code))
      result = await dispatch(waitForOutcome(key));
    if (result.error?.code !== 'OUTCOME_PENDING') await dispatch(removePendingRequest(key));
    return result;
  };
}

import { IDEMPOTENCY_KEY_HEADER } from '@bus/contract';
import type { AppThunk, CoreState } from '../state/core-state';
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

const OUTCOME_PENDING_RESULT: ApiResult = { error: { code: 'OUTCOME_PENDING' } };

function getRequestStatus({ pendingRequests }: CoreState, key: string): PendingRequest['status'] | undefined {
  return pendingRequests.find((request) => request.key === key)?.status;
}

/** Whether the response to an earlier request to `path` was lost, and the user has not yet seen its outcome. */
function hasUnreportedRequest({ session, pendingRequests }: CoreState, path: string): boolean {
  return pendingRequests.some(
    (request) =>
      request.path === path && request.userId === session.actor?.user.id && request.status !== 'sending',
  );
}

/** Asks the server for the outcome. Resolves to null if the user detaches the request or the session ends first. */
function waitForOutcome(key: string): AppThunk<Promise<ApiResult | null>> {
  return async (dispatch, getState) => {
    const isWaiting = (): boolean =>
      getState().session.token !== null && getRequestStatus(getState(), key) === 'checking';

    dispatch(requestStatusChanged({ key, status: 'checking' }));
    while (isWaiting()) {
      const outcome = await dispatch(abortRequest(key));
      if (!isWaiting()) break;
      if (outcome?.status === 'completed') return { data: outcome.response };
      if (outcome?.status === 'aborted') return { error: { code: 'REQUEST_ABORTED' } };
      await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS));
    }
    return null;
  };
}

/** Leaves the outcome to PendingRequestMonitor, which may already have found it. */
function detachRequest(key: string): AppThunk {
  return (dispatch, getState) => {
    const status = getRequestStatus(getState(), key);
    if (status === 'sending' || status === 'checking')
      dispatch(requestStatusChanged({ key, status: 'detached' }));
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
    const { path } = request;
    if (hasUnreportedRequest(getState(), path)) return OUTCOME_PENDING_RESULT;

    const key = createRandomId();
    const userId = session.actor.user.id;
    const sentAtMs = Date.now() + serverClock.skewMs;
    const isStored = await dispatch(
      addPendingRequest({ ...options, key, path, userId, sentAtMs, status: 'sending' }),
    );
    if (!isStored) return { error: { code: 'STORAGE_FAILED' } };

    const response = await dispatch(sendRequest({ ...request, headers: { [IDEMPOTENCY_KEY_HEADER]: key } }));
    const isInconclusive =
      response.error !== undefined && INCONCLUSIVE_ERROR_CODES.includes(response.error.code);
    const result = isInconclusive ? await dispatch(waitForOutcome(key)) : response;

    // After a sign-out no screen shows the result, so the user is told at their next sign-in.
    if (result === null || getState().session.token !== session.token) {
      dispatch(detachRequest(key));
      return OUTCOME_PENDING_RESULT;
    }
    await dispatch(removePendingRequest(key));
    return result;
  };
}

import { type AbortResult, abortResultSchema, HOUR_MS } from '@bus/contract';
import { readJsonItem, writeJsonItem } from '../services/key-value-store';
import type { AppThunk } from '../state/core-state';
import {
  type PendingRequest,
  pendingRequestSchema,
  requestAdded,
  requestRemoved,
  requestStatusChanged,
} from '../state/pending-requests-slice';
import { sendRequest } from './send-request';

export const CHECK_INTERVAL_MS = 2000;

const STORAGE_KEY = 'pending-requests';
// The server deletes a key after 24 hours, and then reports a completed request as aborted.
const MAX_RELIABLE_KEY_AGE_MS = 23 * HOUR_MS;

/** Resolves to false, and keeps no record, if the device cannot store `request`. */
export function addPendingRequest(request: PendingRequest): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { keyValueStore }) => {
    dispatch(requestAdded(request));
    try {
      await writeJsonItem(keyValueStore, STORAGE_KEY, getState().pendingRequests);
      return true;
    } catch {
      dispatch(requestRemoved(request.key));
      return false;
    }
  };
}

export function removePendingRequest(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStore }) => {
    dispatch(requestRemoved(key));
    // A failed write must not hide the request's result. The record that remains is checked at the next start.
    await writeJsonItem(keyValueStore, STORAGE_KEY, getState().pendingRequests).catch(() => undefined);
  };
}

export function restorePendingRequests(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore }) => {
    const requests = await readJsonItem(keyValueStore, STORAGE_KEY, pendingRequestSchema.array());
    for (const request of requests ?? []) dispatch(requestAdded({ ...request, status: 'detached' }));
  };
}

/** Makes the request's outcome final and returns it, or returns null if the server does not answer. */
export function abortRequest(key: string): AppThunk<Promise<AbortResult | null>> {
  return async (dispatch) => {
    const { data } = await dispatch(
      sendRequest({ method: 'post', path: `v1/idempotency-keys/${key}/abort` }),
    );
    return abortResultSchema.safeParse(data).data ?? null;
  };
}

export function checkDetachedRequest({ key, sentAtMs }: PendingRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(abortRequest(key));
    if (outcome === null) return;
    const ageMs = Date.now() + getState().serverClock.skewMs - sentAtMs;
    const isReliable = outcome.status === 'completed' || ageMs < MAX_RELIABLE_KEY_AGE_MS;
    dispatch(requestStatusChanged({ key, status: isReliable ? outcome.status : 'unknown' }));
  };
}

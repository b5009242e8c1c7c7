import type { OfflineStore } from '../../services/offline-cache';
import { selectIsOnline } from '../../state/connection-slice';
import type { AppThunk } from '../../state/core-state';
import type { ApiRequest, ApiResult } from '../send-request';
import type { CachePolicy } from './cache-policy';
import { openOfflineStore } from './open-offline-store';
import { findReportPolicy } from './report-policy';
import { findTicketPolicy } from './ticket-policy';

/** An unreadable entry counts as a cache miss. */
async function readCachedResult(store: OfflineStore | null, policy: CachePolicy): Promise<ApiResult | null> {
  try {
    const data = store && (await policy.readData?.(store));
    return data ? { data } : null;
  } catch {
    return null;
  }
}

/** Runs `send`. If `request` has a cache policy, saves its response, and answers from the cache when offline. */
export function sendWithCache(
  request: ApiRequest,
  send: AppThunk<Promise<ApiResult>>,
): AppThunk<Promise<ApiResult>> {
  const policy = findTicketPolicy(request) ?? findReportPolicy(request);
  if (policy === null) return send;

  return async (dispatch, getState) => {
    // Opened before sending, so that a response which outlives its session cannot reach the next user's store.
    const pendingStore = dispatch(openOfflineStore());

    // A server that is known to be unreachable would make every lookup wait for the timeout.
    if (!selectIsOnline(getState())) {
      const cachedResult = await readCachedResult(await pendingStore, policy);
      if (cachedResult !== null) return cachedResult;
    }

    const result = await dispatch(send);
    if (result.error?.code === 'NO_CONNECTION')
      return (await readCachedResult(await pendingStore, policy)) ?? result;

    if (result.error === undefined) {
      const savedAtMs = Date.now() + getState().serverClock.skewMs;
      // A slow or failed write, such as on a full disk, must not affect the request.
      pendingStore
        .then((store) => store && policy.saveData?.(store, result.data, savedAtMs))
        .catch(() => undefined);
    }
    return result;
  };
}

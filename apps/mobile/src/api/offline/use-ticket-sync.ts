import { MINUTE_MS } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { api } from '../api';
import { convertToApiError } from '../api-error';
import type { ApiResult } from '../send-request';
import { usePolling } from '../use-polling';
import { selectCacheOwnerKey } from './open-offline-store';
import { syncTickets } from './sync-tickets';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

const { useSyncTicketsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument is the cache's owner key, so that a store which replaces an erased one is filled at once.
    syncTickets: build.query<unknown, string>({
      queryFn: (_ownerKey, { dispatch }) =>
        dispatch<Promise<ApiResult>>(syncTickets()).catch((error: unknown) => ({
          error: convertToApiError(error),
        })),
    }),
  }),
});

/** Syncs at sign-in, on reconnecting, on returning to the foreground, and at an interval. */
export function useTicketSync(): void {
  useSyncTicketsQuery(useSelector(selectCacheOwnerKey) ?? skipToken, usePolling(SYNC_INTERVAL_MS));
}

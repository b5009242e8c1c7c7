import type { Page } from '@bus/contract';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiError } from './api-error';
import { sendWithCache } from './offline/send-with-cache';
import { type IdempotencyOptions, sendIdempotentRequest } from './send-idempotent-request';
import { type ApiRequest, type ApiResult, sendRequest } from './send-request';

interface EndpointRequest extends ApiRequest {
  /** Required by every endpoint that takes an Idempotency-Key. */
  idempotency?: IdempotencyOptions;
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, ApiError> = (
  { idempotency, ...request },
  { dispatch },
) => {
  const thunk = idempotency ? sendIdempotentRequest(request, idempotency) : sendRequest(request);
  return dispatch<Promise<ApiResult>>(sendWithCache(request, thunk));
};

/** Each feature injects its endpoints. A query provides the tags of the data that it shows. */
export const api = createApi({
  baseQuery: sendEndpointRequest,
  tagTypes: ['Tickets', 'Trips', 'Money', 'Setup', 'Accounts', 'Notifications'],
  // The default waits until no query is in flight, so a long ticket sync would keep a paid refund shown as due.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of every paged list. The first page's cursor is null. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

import type {
  CancelInput,
  CancellationQuote,
  CancellationQuoteInput,
  DueRefund,
  DueRefundQuery,
  Page,
  PayoutInput,
  Refund,
  RefundInput,
  Ticket,
} from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';
import { cacheReturnedTicket } from '../tickets/tickets-api';

export const {
  useGetCancellationQuoteQuery,
  useCancelTicketMutation,
  useListDueRefundsInfiniteQuery,
  useApproveRefundMutation,
  usePayRefundMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getCancellationQuote: build.query<CancellationQuote, CancellationQuoteInput & { ticketId: string }>({
      query: ({ ticketId, ...body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/cancellation-quote`,
        body,
      }),
      providesTags: ['Tickets'],
      keepUnusedDataFor: 0,
    }),
    // With a payout method, the refund is paid in the same request.
    cancelTicket: build.mutation<Ticket, { ticketId: string; body: CancelInput | RefundInput }>({
      query: ({ ticketId, body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/${'method' in body ? 'refund' : 'cancel'}`,
        body,
        idempotency: { kind: 'method' in body ? 'refund' : 'change', ticketId },
      }),
      onQueryStarted: cacheReturnedTicket,
      invalidatesTags: ['Tickets', 'Trips', 'Money'],
    }),
    listDueRefunds: build.infiniteQuery<Page<DueRefund>, DueRefundQuery['filter'], string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: filter, pageParam }) => ({
        path: 'v1/refunds/due',
        query: { filter, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Tickets'],
    }),
    approveRefund: build.mutation<Refund, Refund>({
      query: ({ id, ticketId }) => ({
        method: 'post',
        path: `v1/refunds/${id}/approve`,
        idempotency: { kind: 'change', ticketId },
      }),
      invalidatesTags: ['Tickets'],
    }),
    payRefund: build.mutation<Refund, PayoutInput & { refund: Refund }>({
      query: ({ refund: { id, ticketId }, ...body }) => ({
        method: 'post',
        path: `v1/refunds/${id}/pay`,
        body,
        idempotency: { kind: 'refund', ticketId },
      }),
      invalidatesTags: ['Tickets', 'Money'],
    }),
  }),
});

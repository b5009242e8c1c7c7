import {
  type BookInput,
  type HoldInput,
  isChargeRequest,
  type PassengerLookup,
  type SellInput,
  type Ticket,
} from '@bus/contract';
import { api } from '../../api/api';
import { cacheReturnedTicket } from '../tickets/tickets-api';

export const {
  useHoldSeatsMutation,
  useReleaseHoldMutation,
  useBookTicketMutation,
  useSellTicketMutation,
  useFindReturningPassengerQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    holdSeats: build.mutation<Ticket, HoldInput>({
      query: (body) => ({ method: 'post', path: 'v1/tickets', body, idempotency: { kind: 'change' } }),
      onQueryStarted: cacheReturnedTicket,
      invalidatesTags: ['Trips'],
    }),
    releaseHold: build.mutation<Ticket, string>({
      query: (ticketId) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/release`,
        idempotency: { kind: 'change' },
      }),
      invalidatesTags: ['Tickets', 'Trips'],
    }),
    bookTicket: build.mutation<Ticket, BookInput & { ticketId: string }>({
      query: ({ ticketId, ...body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/book`,
        body,
        idempotency: { kind: 'change', ticketId },
      }),
      onQueryStarted: cacheReturnedTicket,
      invalidatesTags: ['Tickets', 'Trips'],
    }),
    sellTicket: build.mutation<Ticket, SellInput & { ticketId: string }>({
      query: ({ ticketId, ...body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/sell`,
        body,
        // Starting a charge sells nothing yet, so a lost response must not be reported as a sale.
        idempotency: { kind: isChargeRequest(body.payment) ? 'change' : 'sale', ticketId },
      }),
      onQueryStarted: cacheReturnedTicket,
      // After a refusal the cached ticket may be out of date.
      invalidatesTags: (ticket) => (ticket === undefined ? ['Tickets'] : ['Trips', 'Money']),
    }),
    findReturningPassenger: build.query<PassengerLookup, string>({
      query: (phone) => ({ method: 'post', path: 'v1/passengers/lookup', body: { phone } }),
      keepUnusedDataFor: 0,
    }),
  }),
});

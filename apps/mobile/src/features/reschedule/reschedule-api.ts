import { isChargeRequest, type RescheduleInput, type RescheduleQuote, type Ticket } from '@bus/contract';
import { api } from '../../api/api';
import { cacheReturnedTicket } from '../tickets/tickets-api';

export const { useGetRescheduleQuoteQuery, useRescheduleTicketMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getRescheduleQuote: build.query<RescheduleQuote, { ticketId: string; heldTicketId: string }>({
      query: ({ ticketId, ...query }) => ({ path: `v1/tickets/${ticketId}/reschedule-quote`, query }),
      providesTags: ['Tickets'],
      keepUnusedDataFor: 0,
    }),
    rescheduleTicket: build.mutation<Ticket, RescheduleInput & { ticketId: string }>({
      query: ({ ticketId, ...body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/reschedule`,
        body,
        idempotency: { kind: body.payment && !isChargeRequest(body.payment) ? 'sale' : 'change', ticketId },
      }),
      onQueryStarted: cacheReturnedTicket,
      invalidatesTags: ['Tickets', 'Trips', 'Money'],
    }),
  }),
});

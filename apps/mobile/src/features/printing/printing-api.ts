import type { TicketImage } from '@bus/contract';
import { api } from '../../api/api';

export const { useShareTicketMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    shareTicket: build.mutation<TicketImage, string>({
      query: (ticketId) => ({ method: 'post', path: `v1/tickets/${ticketId}/shares` }),
      invalidatesTags: ['Tickets'],
    }),
  }),
});

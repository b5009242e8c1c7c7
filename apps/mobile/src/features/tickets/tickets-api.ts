import type { Ticket } from '@bus/contract';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '../../api/api';

const ticketsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTicket: build.query<Ticket, string>({
      query: (ticketId) => ({ path: `v1/tickets/${ticketId}` }),
      providesTags: ['Tickets'],
    }),
  }),
});

export const { useGetTicketQuery } = ticketsApi;

interface TicketMutationLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: Ticket }>;
}

/** The `onQueryStarted` of a mutation that returns a ticket. The next screen then shows it without waiting. */
export async function cacheReturnedTicket(
  _argument: unknown,
  { dispatch, queryFulfilled }: TicketMutationLifecycle,
): Promise<void> {
  // The mutation's caller handles a failure.
  const result = await queryFulfilled.catch(() => null);
  if (result === null) return;
  dispatch(
    ticketsApi.util.upsertQueryEntries([
      { endpointName: 'getTicket', arg: result.data.id, value: result.data },
    ]),
  );
}

import type { PassengerChanges, SeatChangeInput, Ticket } from '@bus/contract';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '../../api/api';

const ticketsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTicket: build.query<Ticket, string>({
      query: (ticketId) => ({ path: `v1/tickets/${ticketId}` }),
      providesTags: ['Tickets'],
    }),
    changeSeat: build.mutation<Ticket, SeatChangeInput & { ticketId: string }>({
      query: ({ ticketId, ...body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/change-seat`,
        body,
        idempotency: { kind: 'change', ticketId },
      }),
      onQueryStarted: cacheReturnedTicket,
      invalidatesTags: ['Tickets', 'Trips'],
    }),
    correctPassenger: build.mutation<Ticket, PassengerChanges & { ticketId: string; seatNumber: string }>({
      query: ({ ticketId, seatNumber, ...body }) => ({
        method: 'patch',
        path: `v1/tickets/${ticketId}/passengers/${encodeURIComponent(seatNumber)}`,
        body,
      }),
      onQueryStarted: cacheReturnedTicket,
      invalidatesTags: ['Tickets'],
    }),
  }),
});

export const { useGetTicketQuery, useChangeSeatMutation, useCorrectPassengerMutation } = ticketsApi;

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

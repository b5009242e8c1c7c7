import type { BoardingInput, BoardingResult, Manifest, Ticket, Trip } from '@bus/contract';
import { api } from '../../api/api';

interface TripStopIds {
  tripId: string;
  stopId: string;
}

export const {
  useGetManifestQuery,
  useGetBoardingListQuery,
  useStartBoardingMutation,
  useMarkDepartedMutation,
  useBoardPassengersMutation,
  useUndoBoardingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getManifest: build.query<Manifest, string>({
      query: (tripId) => ({ path: `v1/trips/${tripId}/manifest` }),
      providesTags: ['Trips', 'Tickets'],
    }),
    getBoardingList: build.query<Manifest, TripStopIds>({
      query: ({ tripId, stopId }) => ({ path: `v1/trips/${tripId}/boarding-list`, query: { stopId } }),
      providesTags: ['Trips', 'Tickets'],
    }),
    startBoarding: build.mutation<Trip, TripStopIds>({
      query: ({ tripId, ...body }) => ({ method: 'post', path: `v1/trips/${tripId}/start-boarding`, body }),
      invalidatesTags: ['Trips', 'Tickets'],
    }),
    markDeparted: build.mutation<Trip, TripStopIds>({
      query: ({ tripId, ...body }) => ({ method: 'post', path: `v1/trips/${tripId}/depart`, body }),
      invalidatesTags: ['Trips', 'Tickets'],
    }),
    boardPassengers: build.mutation<BoardingResult, BoardingInput & { tripId: string }>({
      query: ({ tripId, ...body }) => ({ method: 'post', path: `v1/trips/${tripId}/board`, body }),
      invalidatesTags: ['Tickets'],
    }),
    undoBoarding: build.mutation<Ticket, { ticketId: string; seatNumbers: string[] }>({
      query: ({ ticketId, ...body }) => ({
        method: 'post',
        path: `v1/tickets/${ticketId}/undo-boarding`,
        body,
      }),
      invalidatesTags: ['Tickets'],
    }),
  }),
});

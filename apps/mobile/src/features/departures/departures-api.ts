import type { Departure, DepartureListQuery, Page, Trip } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

export const { useListDeparturesInfiniteQuery, useGetTripQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listDepartures: build.infiniteQuery<
      Page<Departure>,
      Pick<DepartureListQuery, 'date' | 'stopId' | 'status'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/departures',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Trips', 'Setup'],
    }),
    getTrip: build.query<Trip, string>({
      query: (tripId) => ({ path: `v1/trips/${tripId}` }),
      providesTags: ['Trips', 'Setup'],
    }),
  }),
});

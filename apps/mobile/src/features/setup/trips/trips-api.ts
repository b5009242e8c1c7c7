import type {
  Page,
  ScheduledTrip,
  Trip,
  TripChanges,
  TripScope,
  TripSeries,
  TripSeriesInput,
} from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

interface TripSelection {
  id: string;
  scope: TripScope;
}

export const {
  useListScheduledTripsInfiniteQuery,
  useGetScheduledTripQuery,
  useCreateTripSeriesMutation,
  useUpdateTripsMutation,
  useDeleteTripsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listScheduledTrips: build.infiniteQuery<
      Page<ScheduledTrip>,
      { date: string; query: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/trips',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Setup', 'Trips'],
    }),
    getScheduledTrip: build.query<ScheduledTrip, string>({
      query: (id) => ({ path: `v1/trips/${id}/schedule` }),
      providesTags: ['Setup', 'Trips'],
      keepUnusedDataFor: 0,
    }),
    createTripSeries: build.mutation<TripSeries, TripSeriesInput>({
      query: (body) => ({ method: 'post', path: 'v1/trip-series', body }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
    updateTrips: build.mutation<Trip, TripSelection & TripChanges>({
      query: ({ id, scope, ...body }) => ({
        method: 'patch',
        path: `v1/trips/${id}`,
        query: { scope },
        body,
      }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
    deleteTrips: build.mutation<null, TripSelection>({
      query: ({ id, scope }) => ({ method: 'delete', path: `v1/trips/${id}`, query: { scope } }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
  }),
});

import type { Page, SearchOptions, Stop, StopListQuery, TripOffer, TripSearchQuery } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

export const { useSearchTripsQuery, useGetSearchOptionsQuery, useListStopsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      searchTrips: build.query<Page<TripOffer>, TripSearchQuery>({
        query: (query) => ({ path: 'v1/trips/search', query }),
        providesTags: ['Trips', 'Setup'],
      }),
      getSearchOptions: build.query<SearchOptions, undefined>({
        query: () => ({ path: 'v1/trips/search-options' }),
        providesTags: ['Money', 'Setup'],
      }),
      listStops: build.infiniteQuery<Page<Stop>, Pick<StopListQuery, 'query' | 'pointType'>, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          path: 'v1/stops',
          query: { ...queryArg, cursor: pageParam ?? undefined },
        }),
        providesTags: ['Setup'],
      }),
    }),
  });

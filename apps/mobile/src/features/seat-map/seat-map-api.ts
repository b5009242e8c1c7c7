import type { Page, SeatMap, SeatMapQuery, Segment } from '@bus/contract';
import { api } from '../../api/api';

export const { useGetSeatMapQuery, useLazyGetSeatMapQuery, useListSegmentsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSeatMap: build.query<SeatMap, SeatMapQuery & { tripId: string }>({
      query: ({ tripId, ...query }) => ({ path: `v1/trips/${tripId}/seat-map`, query }),
      providesTags: (_seatMap, _error, { tripId }) => [{ type: 'Trips', id: tripId }, 'Setup'],
    }),
    listSegments: build.query<Page<Segment>, string>({
      query: (tripId) => ({ path: `v1/trips/${tripId}/segments` }),
      providesTags: ['Setup'],
    }),
  }),
});

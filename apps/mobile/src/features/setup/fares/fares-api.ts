import type { RouteFares, RouteFaresQuery, SegmentFareInput } from '@bus/contract';
import { api } from '../../../api/api';

export const { useGetRouteFaresQuery, useUpdateRouteFaresMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getRouteFares: build.query<RouteFares, RouteFaresQuery & { routeId: string }>({
      query: ({ routeId, ...query }) => ({ path: `v1/routes/${routeId}/fares`, query }),
      providesTags: ['Setup'],
    }),
    updateRouteFares: build.mutation<null, { routeId: string; fares: SegmentFareInput[] }>({
      query: ({ routeId, ...body }) => ({ method: 'patch', path: `v1/routes/${routeId}/fares`, body }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
  }),
});

import type { NewRouteInput, Page, Route, RouteInput } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

export const {
  useListRoutesInfiniteQuery,
  useGetRouteQuery,
  useCreateRouteMutation,
  useUpdateRouteMutation,
  useDeleteRouteMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listRoutes: build.infiniteQuery<Page<Route>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/routes',
        query: { query: queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Setup'],
    }),
    getRoute: build.query<Route, string>({
      query: (id) => ({ path: `v1/routes/${id}` }),
      providesTags: ['Setup'],
      keepUnusedDataFor: 0,
    }),
    createRoute: build.mutation<Route, NewRouteInput>({
      query: (body) => ({ method: 'post', path: 'v1/routes', body }),
      invalidatesTags: ['Setup'],
    }),
    updateRoute: build.mutation<Route, RouteInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'patch', path: `v1/routes/${id}`, body }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
    deleteRoute: build.mutation<null, string>({
      query: (id) => ({ method: 'delete', path: `v1/routes/${id}` }),
      invalidatesTags: ['Setup'],
    }),
  }),
});

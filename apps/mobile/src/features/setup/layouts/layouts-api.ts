import type { CoachLayout, CoachLayoutInput, Page } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

export const {
  useListLayoutsInfiniteQuery,
  useGetLayoutQuery,
  useCreateLayoutMutation,
  useUpdateLayoutMutation,
  useDeleteLayoutMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listLayouts: build.infiniteQuery<Page<CoachLayout>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/coach-layouts',
        query: { query: queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Setup'],
    }),
    getLayout: build.query<CoachLayout, string>({
      query: (id) => ({ path: `v1/coach-layouts/${id}` }),
      providesTags: ['Setup'],
      keepUnusedDataFor: 0,
    }),
    createLayout: build.mutation<CoachLayout, CoachLayoutInput>({
      query: (body) => ({ method: 'post', path: 'v1/coach-layouts', body }),
      invalidatesTags: ['Setup'],
    }),
    updateLayout: build.mutation<CoachLayout, CoachLayoutInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'patch', path: `v1/coach-layouts/${id}`, body }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
    deleteLayout: build.mutation<null, string>({
      query: (id) => ({ method: 'delete', path: `v1/coach-layouts/${id}` }),
      invalidatesTags: ['Setup'],
    }),
  }),
});

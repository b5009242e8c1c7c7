import type { Counter, CounterSetupInput, Page } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

export const {
  useListCountersInfiniteQuery,
  useGetCounterQuery,
  useCreateCounterMutation,
  useUpdateCounterMutation,
  useDeleteCounterMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listCounters: build.infiniteQuery<Page<Counter>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/counters',
        query: { query: queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Setup'],
    }),
    getCounter: build.query<Counter, string>({
      query: (id) => ({ path: `v1/counters/${id}` }),
      providesTags: ['Setup'],
      keepUnusedDataFor: 0,
    }),
    createCounter: build.mutation<Counter, CounterSetupInput>({
      query: (body) => ({ method: 'post', path: 'v1/counters', body }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
    updateCounter: build.mutation<Counter, CounterSetupInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'patch', path: `v1/counters/${id}`, body }),
      invalidatesTags: ['Setup', 'Trips'],
    }),
    deleteCounter: build.mutation<null, string>({
      query: (id) => ({ method: 'delete', path: `v1/counters/${id}` }),
      invalidatesTags: ['Setup'],
    }),
  }),
});

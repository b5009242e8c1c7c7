import type { Page, StaffMember } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

export const { useListStaffInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listStaff: build.infiniteQuery<Page<StaffMember>, { query: string }, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/staff',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Accounts', 'Setup'],
    }),
  }),
});

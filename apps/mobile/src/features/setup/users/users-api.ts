import type { Page, ResetCode, UserDetail, UserInput } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

export const {
  useListUsersInfiniteQuery,
  useGetUserQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useDeleteUserMutation,
  useIssueResetCodeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.infiniteQuery<Page<UserDetail>, { query: string }, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/users',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Accounts', 'Setup'],
    }),
    getUser: build.query<UserDetail, string>({
      query: (userId) => ({ path: `v1/users/${userId}` }),
      keepUnusedDataFor: 0,
    }),
    createUser: build.mutation<UserDetail, UserInput>({
      query: (body) => ({ method: 'post', path: 'v1/users', body }),
      invalidatesTags: ['Accounts', 'Setup'],
    }),
    updateUser: build.mutation<UserDetail, { id: string } & Partial<UserInput>>({
      query: ({ id, ...body }) => ({ method: 'patch', path: `v1/users/${id}`, body }),
      invalidatesTags: ['Accounts', 'Setup'],
    }),
    deleteUser: build.mutation<null, string>({
      query: (userId) => ({ method: 'delete', path: `v1/users/${userId}` }),
      invalidatesTags: ['Accounts', 'Setup'],
    }),
    issueResetCode: build.mutation<ResetCode, string>({
      query: (userId) => ({ method: 'post', path: `v1/users/${userId}/reset-codes` }),
    }),
  }),
});

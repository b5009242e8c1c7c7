import type { Page, Role, RoleInput } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

export const {
  useListRolesInfiniteQuery,
  useGetRoleQuery,
  useCreateRoleMutation,
  useUpdateRoleMutation,
  useDeleteRoleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listRoles: build.infiniteQuery<Page<Role>, { query: string }, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/roles',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Accounts'],
    }),
    getRole: build.query<Role, string>({
      query: (roleId) => ({ path: `v1/roles/${roleId}` }),
      keepUnusedDataFor: 0,
    }),
    createRole: build.mutation<Role, RoleInput>({
      query: (body) => ({ method: 'post', path: 'v1/roles', body }),
      invalidatesTags: ['Accounts'],
    }),
    updateRole: build.mutation<Role, { id: string } & RoleInput>({
      query: ({ id, ...body }) => ({ method: 'patch', path: `v1/roles/${id}`, body }),
      invalidatesTags: ['Accounts'],
    }),
    deleteRole: build.mutation<null, string>({
      query: (roleId) => ({ method: 'delete', path: `v1/roles/${roleId}` }),
      invalidatesTags: ['Accounts'],
    }),
  }),
});

import type {
  Deposit,
  DepositChanges,
  DepositConfirmation,
  DepositInput,
  DepositListQuery,
  Page,
} from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

export const {
  useListDepositsInfiniteQuery,
  useGetDepositQuery,
  useRecordDepositMutation,
  useUpdateDepositMutation,
  useDeleteDepositMutation,
  useConfirmDepositMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listDeposits: build.infiniteQuery<Page<Deposit>, Pick<DepositListQuery, 'status'>, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/deposits',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Money'],
    }),
    getDeposit: build.query<Deposit, string>({
      query: (depositId) => ({ path: `v1/deposits/${depositId}` }),
      providesTags: ['Money'],
    }),
    recordDeposit: build.mutation<Deposit, DepositInput>({
      query: (body) => ({ method: 'post', path: 'v1/deposits', body, idempotency: { kind: 'change' } }),
      invalidatesTags: ['Money'],
    }),
    updateDeposit: build.mutation<Deposit, DepositChanges & { depositId: string }>({
      query: ({ depositId, ...body }) => ({ method: 'patch', path: `v1/deposits/${depositId}`, body }),
      invalidatesTags: ['Money'],
    }),
    deleteDeposit: build.mutation<null, string>({
      query: (depositId) => ({ method: 'delete', path: `v1/deposits/${depositId}` }),
      invalidatesTags: ['Money'],
    }),
    confirmDeposit: build.mutation<Deposit, DepositConfirmation & { depositId: string }>({
      query: ({ depositId, ...body }) => ({
        method: 'post',
        path: `v1/deposits/${depositId}/confirm`,
        body,
        idempotency: { kind: 'change' },
      }),
      invalidatesTags: ['Money'],
    }),
  }),
});

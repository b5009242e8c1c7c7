import type {
  Balance,
  BalanceQuery,
  BalanceSummary,
  CommissionQuery,
  CommissionReport,
  Page,
} from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

// Each row sums a user's whole cash history, so these pages are smaller than the default.
const BALANCE_PAGE_SIZE = 20;

export const { useGetBalanceQuery, useListBalancesInfiniteQuery, useGetCommissionReportQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getBalance: build.query<Balance, BalanceQuery>({
        query: (query) => ({ path: 'v1/balance', query }),
        providesTags: ['Money'],
      }),
      listBalances: build.infiniteQuery<Page<BalanceSummary>, { query: string }, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          path: 'v1/balances',
          query: { ...queryArg, limit: BALANCE_PAGE_SIZE, cursor: pageParam ?? undefined },
        }),
        providesTags: ['Money', 'Accounts'],
      }),
      getCommissionReport: build.query<CommissionReport, CommissionQuery>({
        query: (query) => ({ path: 'v1/reports/commission', query }),
        providesTags: ['Money'],
      }),
    }),
  });

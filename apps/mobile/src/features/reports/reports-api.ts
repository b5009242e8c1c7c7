import type {
  DailyReport,
  Page,
  ReportExport,
  ReportExportQuery,
  ReportFilter,
  SalesReport,
  SalesReportQuery,
  Transaction,
  TransactionQuery,
} from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

export type TransactionFilter = Omit<TransactionQuery, 'cursor' | 'limit'>;

export const {
  useGetDailyReportQuery,
  useGetSalesReportQuery,
  useListTransactionsInfiniteQuery,
  useExportReportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getDailyReport: build.query<DailyReport, ReportFilter>({
      query: (query) => ({ path: 'v1/reports/daily', query }),
      providesTags: ['Money'],
    }),
    getSalesReport: build.query<SalesReport, SalesReportQuery>({
      query: (query) => ({ path: 'v1/reports/sales', query }),
      providesTags: ['Money'],
    }),
    listTransactions: build.infiniteQuery<Page<Transaction>, TransactionFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/transactions',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Money'],
    }),
    // A mutation, because each press must fetch a new file.
    exportReport: build.mutation<ReportExport, ReportExportQuery>({
      query: (query) => ({ path: 'v1/reports/export', query }),
    }),
  }),
});

import type { Page, TicketSearchQuery, TicketSummary } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../api/api';

type SearchCriteria = Pick<TicketSearchQuery, 'query' | 'fromDate' | 'toDate'>;

export const { useSearchTicketsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchTickets: build.infiniteQuery<Page<TicketSummary>, SearchCriteria, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        path: 'v1/tickets',
        query: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      // A completed sale invalidates only Money.
      providesTags: ['Tickets', 'Money'],
    }),
  }),
});

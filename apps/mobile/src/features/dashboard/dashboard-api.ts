import type { Dashboard, DashboardQuery } from '@bus/contract';
import { api } from '../../api/api';

export const { useGetDashboardQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, DashboardQuery>({
      query: (query) => ({ path: 'v1/dashboard', query }),
      providesTags: ['Tickets', 'Trips', 'Money', 'Setup'],
    }),
  }),
});

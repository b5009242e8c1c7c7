import type { SetupSummary } from '@bus/contract';
import { api } from '../../../api/api';

export const { useGetSetupSummaryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSetupSummary: build.query<SetupSummary, undefined>({
      query: () => ({ path: 'v1/setup-summary' }),
      providesTags: ['Setup', 'Accounts'],
    }),
  }),
});

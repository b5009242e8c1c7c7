import type { Company, CompanyChanges } from '@bus/contract';
import { api } from '../../../api/api';

export const { useGetCompanyQuery, useUpdateCompanyMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getCompany: build.query<Company, undefined>({
      query: () => ({ path: 'v1/company' }),
      keepUnusedDataFor: 0,
    }),
    updateCompany: build.mutation<Company, CompanyChanges>({
      query: (body) => ({ method: 'patch', path: 'v1/company', body }),
      invalidatesTags: ['Accounts'],
    }),
  }),
});

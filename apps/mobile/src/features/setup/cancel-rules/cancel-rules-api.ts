import type { CancelRule, CancelRuleInput, Page } from '@bus/contract';
import { api, CURSOR_PAGING } from '../../../api/api';

export const {
  useListCancelRulesInfiniteQuery,
  useGetCancelRuleQuery,
  useCreateCancelRuleMutation,
  useUpdateCancelRuleMutation,
  useDeleteCancelRuleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listCancelRules: build.infiniteQuery<Page<CancelRule>, undefined, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ path: 'v1/cancel-rules', query: { cursor: pageParam ?? undefined } }),
      providesTags: ['Setup'],
    }),
    getCancelRule: build.query<CancelRule, string>({
      query: (ruleId) => ({ path: `v1/cancel-rules/${ruleId}` }),
      keepUnusedDataFor: 0,
    }),
    createCancelRule: build.mutation<CancelRule, CancelRuleInput>({
      query: (body) => ({ method: 'post', path: 'v1/cancel-rules', body }),
      invalidatesTags: ['Setup'],
    }),
    updateCancelRule: build.mutation<CancelRule, CancelRule>({
      query: ({ id, ...body }) => ({ method: 'patch', path: `v1/cancel-rules/${id}`, body }),
      invalidatesTags: ['Setup'],
    }),
    deleteCancelRule: build.mutation<null, string>({
      query: (ruleId) => ({ method: 'delete', path: `v1/cancel-rules/${ruleId}` }),
      invalidatesTags: ['Setup'],
    }),
  }),
});

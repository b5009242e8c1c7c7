import type { CostInput, DepartureCost, TripCosts } from '@bus/contract';
import { api } from '../../api/api';

export const { useListTripCostsQuery, useCreateCostMutation, useUpdateCostMutation, useDeleteCostMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listTripCosts: build.query<TripCosts, string>({
        query: (tripId) => ({ path: `v1/trips/${tripId}/costs` }),
        providesTags: ['Money'],
      }),
      createCost: build.mutation<DepartureCost, CostInput & { tripId: string }>({
        query: ({ tripId, ...body }) => ({
          method: 'post',
          path: `v1/trips/${tripId}/costs`,
          body,
          idempotency: { kind: 'change' },
        }),
        invalidatesTags: ['Money'],
      }),
      updateCost: build.mutation<DepartureCost, CostInput & { costId: string }>({
        query: ({ costId, ...body }) => ({ method: 'patch', path: `v1/costs/${costId}`, body }),
        invalidatesTags: ['Money'],
      }),
      deleteCost: build.mutation<null, string>({
        query: (costId) => ({ method: 'delete', path: `v1/costs/${costId}` }),
        invalidatesTags: ['Money'],
      }),
    }),
  });

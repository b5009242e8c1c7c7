import type { Stop, StopInput } from '@bus/contract';
import { api } from '../../../api/api';

export const { useGetStopQuery, useCreateStopMutation, useUpdateStopMutation, useDeleteStopMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getStop: build.query<Stop, string>({
        query: (id) => ({ path: `v1/stops/${id}` }),
        providesTags: ['Setup'],
        keepUnusedDataFor: 0,
      }),
      createStop: build.mutation<Stop, StopInput>({
        query: (body) => ({ method: 'post', path: 'v1/stops', body }),
        invalidatesTags: ['Setup'],
      }),
      updateStop: build.mutation<Stop, StopInput & { id: string }>({
        query: ({ id, ...body }) => ({ method: 'patch', path: `v1/stops/${id}`, body }),
        invalidatesTags: ['Setup', 'Trips'],
      }),
      deleteStop: build.mutation<null, string>({
        query: (id) => ({ method: 'delete', path: `v1/stops/${id}` }),
        invalidatesTags: ['Setup'],
      }),
    }),
  });

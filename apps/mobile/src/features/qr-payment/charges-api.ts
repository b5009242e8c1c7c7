import type { ChargeState } from '@bus/contract';
import { api } from '../../api/api';

export const { useGetChargeStateQuery, useChargeScannedCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // Both requests are safe to repeat: the first creates the charge at the gateway, the second asks for its status.
    getChargeState: build.query<ChargeState, { paymentId: string; isCreated: boolean }>({
      query: ({ paymentId, isCreated }) => ({
        method: 'post',
        path: `v1/payments/${paymentId}/${isCreated ? 'poll' : 'charge'}`,
      }),
      keepUnusedDataFor: 0,
    }),
    chargeScannedCode: build.mutation<ChargeState, { paymentId: string; scannedCode: string }>({
      query: ({ paymentId, ...body }) => ({ method: 'post', path: `v1/payments/${paymentId}/charge`, body }),
      invalidatesTags: ['Tickets', 'Trips', 'Money'],
    }),
  }),
});

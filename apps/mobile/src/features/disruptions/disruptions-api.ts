import type {
  BlockSeatsInput,
  CoachChangeInput,
  CoachChangePreview,
  DelayInput,
  Page,
  Trip,
  WaitingTicket,
} from '@bus/contract';
import { api } from '../../api/api';
import type { IdempotencyOptions } from '../../api/send-idempotent-request';
import type { ApiRequest } from '../../api/send-request';

type WithTripId<Input> = Input & { tripId: string };

function buildActionRequest(
  action: string,
  { tripId, ...body }: { tripId: string },
): ApiRequest & { idempotency: IdempotencyOptions } {
  return { method: 'post', path: `v1/trips/${tripId}/${action}`, body, idempotency: { kind: 'change' } };
}

export const {
  useDelayTripMutation,
  useCancelTripMutation,
  useListWaitingTicketsQuery,
  useBlockSeatsMutation,
  useUnblockSeatsMutation,
  usePreviewCoachChangeQuery,
  useChangeCoachMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    delayTrip: build.mutation<Trip, WithTripId<DelayInput>>({
      query: (input) => buildActionRequest('delay', input),
      invalidatesTags: ['Trips', 'Tickets'],
    }),
    cancelTrip: build.mutation<Trip, WithTripId<{ reason: string }>>({
      query: (input) => buildActionRequest('cancel', input),
      invalidatesTags: ['Trips', 'Tickets'],
    }),
    listWaitingTickets: build.query<Page<WaitingTicket>, string>({
      query: (tripId) => ({ path: `v1/trips/${tripId}/waiting-tickets` }),
      providesTags: ['Trips', 'Tickets', 'Money'],
    }),
    blockSeats: build.mutation<Trip, WithTripId<BlockSeatsInput>>({
      query: (input) => buildActionRequest('block-seats', input),
      invalidatesTags: ['Trips'],
    }),
    unblockSeats: build.mutation<Trip, WithTripId<{ seatNumbers: string[] }>>({
      query: (input) => buildActionRequest('unblock-seats', input),
      invalidatesTags: ['Trips'],
    }),
    previewCoachChange: build.query<CoachChangePreview, WithTripId<{ layoutId: string }>>({
      query: ({ tripId, layoutId }) => ({ path: `v1/trips/${tripId}/coach-change`, query: { layoutId } }),
      providesTags: ['Trips'],
    }),
    changeCoach: build.mutation<Trip, WithTripId<CoachChangeInput>>({
      query: (input) => buildActionRequest('change-coach', input),
      invalidatesTags: ['Trips', 'Tickets'],
    }),
  }),
});

import { blockSeatsInputSchema, idParamsSchema, tripSchema, unblockSeatsInputSchema } from '@bus/contract';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { blockSeats, unblockSeats } from './block-seats';

const TRIP_ACTION_SCHEMA = {
  headers: idempotencyHeadersSchema,
  params: idParamsSchema,
  response: { 200: tripSchema },
};

export function registerDisruptionEndpoints(api: Api): void {
  api.post(
    '/trips/:id/block-seats',
    {
      config: { permission: 'departures.manage' },
      schema: { ...TRIP_ACTION_SCHEMA, summary: 'Block free seats', body: blockSeatsInputSchema },
    },
    (request) =>
      runIdempotent(request, tripSchema, (context) => blockSeats(context, request.params.id, request.body)),
  );

  api.post(
    '/trips/:id/unblock-seats',
    {
      config: { permission: 'departures.manage' },
      schema: { ...TRIP_ACTION_SCHEMA, summary: 'Unblock seats', body: unblockSeatsInputSchema },
    },
    (request) =>
      runIdempotent(request, tripSchema, (context) =>
        unblockSeats(context, request.params.id, request.body.seatNumbers),
      ),
  );
}

import {
  blockSeatsInputSchema,
  coachChangeInputSchema,
  coachChangePreviewSchema,
  coachChangeQuerySchema,
  createPageSchema,
  delayInputSchema,
  disruptionReasonInputSchema,
  idParamsSchema,
  tripSchema,
  unblockSeatsInputSchema,
  waitingTicketSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { blockSeats, unblockSeats } from './block-seats';
import { cancelTrip } from './cancel-trip';
import { changeCoach } from './change-coach';
import { delayTrip } from './delay-trip';
import { listWaitingTickets } from './list-waiting-tickets';
import { previewCoachChange } from './preview-coach-change';

const TRIP_ACTION_SCHEMA = {
  headers: idempotencyHeadersSchema,
  params: idParamsSchema,
  response: { 200: tripSchema },
};

export function registerDisruptionEndpoints(api: Api): void {
  api.post(
    '/trips/:id/delay',
    {
      config: { permission: 'departures.manage' },
      schema: { ...TRIP_ACTION_SCHEMA, summary: 'Set the delay from a stop onward', body: delayInputSchema },
    },
    (request) =>
      runIdempotent(request, tripSchema, (context) => delayTrip(context, request.params.id, request.body)),
  );

  api.post(
    '/trips/:id/cancel',
    {
      config: { permission: 'departures.manage' },
      schema: { ...TRIP_ACTION_SCHEMA, summary: 'Cancel a trip', body: disruptionReasonInputSchema },
    },
    (request) =>
      runIdempotent(request, tripSchema, (context) =>
        cancelTrip(context, request.params.id, request.body.reason),
      ),
  );

  api.get(
    '/trips/:id/waiting-tickets',
    {
      config: { permission: ['departures.manage', 'manifests.view'] },
      schema: {
        summary: "List a cancelled trip's tickets that still need a refund or a reschedule",
        params: idParamsSchema,
        response: { 200: createPageSchema(waitingTicketSchema) },
      },
    },
    async ({ actorContext, params }) => ({
      items: await listWaitingTickets(actorContext, params.id),
      nextCursor: null,
    }),
  );

  api.get(
    '/trips/:id/coach-change',
    {
      config: { permission: 'departures.manage' },
      schema: {
        summary: 'List the seats that a change to another coach layout must assign',
        params: idParamsSchema,
        querystring: coachChangeQuerySchema,
        response: { 200: coachChangePreviewSchema },
      },
    },
    ({ actorContext, params, query }) => previewCoachChange(actorContext, params.id, query.layoutId),
  );

  api.post(
    '/trips/:id/change-coach',
    {
      config: { permission: 'departures.manage' },
      schema: { ...TRIP_ACTION_SCHEMA, summary: "Change a trip's coach", body: coachChangeInputSchema },
    },
    (request) =>
      runIdempotent(request, tripSchema, (context) => changeCoach(context, request.params.id, request.body)),
  );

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

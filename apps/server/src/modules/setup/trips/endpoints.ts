import {
  createPageSchema,
  idParamsSchema,
  scheduledTripSchema,
  tripChangesSchema,
  tripInputSchema,
  tripListQuerySchema,
  tripSchema,
  tripScopeQuerySchema,
  tripSeriesInputSchema,
  tripSeriesSchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { createTrip } from './create-trip';
import { createTripSeries } from './create-trip-series';
import { deleteTrips } from './delete-trips';
import { editTrips } from './edit-trips';
import { getScheduledTrip, listScheduledTrips } from './scheduled-trips';

export function registerTripSetupEndpoints(api: Api): void {
  api.get(
    '/trips',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'List trips by departure time',
        querystring: tripListQuerySchema,
        response: { 200: createPageSchema(scheduledTripSchema) },
      },
    },
    ({ actorContext, query }) => listScheduledTrips(actorContext, query),
  );

  api.get(
    '/trips/:id/schedule',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Get a trip with the number of later trips in its series',
        params: idParamsSchema,
        response: { 200: scheduledTripSchema },
      },
    },
    ({ actorContext, params }) => getScheduledTrip(actorContext, params.id),
  );

  api.post(
    '/trips',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a trip', body: tripInputSchema, response: { 201: tripSchema } },
    },
    ({ actorContext, body }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => createTrip(context, body));
    },
  );

  api.post(
    '/trip-series',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Create trips at one wall-clock time on the chosen weekdays of a date range',
        body: tripSeriesInputSchema,
        response: { 201: tripSeriesSchema },
      },
    },
    ({ actorContext, body }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => createTripSeries(context, body));
    },
  );

  api.patch(
    '/trips/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Edit a trip or the rest of its series',
        params: idParamsSchema,
        querystring: tripScopeQuerySchema,
        body: tripChangesSchema,
        response: { 200: tripSchema },
      },
    },
    ({ actorContext, params, query, body }) =>
      runSetupTransaction(actorContext, (context) => editTrips(context, params.id, query.scope, body)),
  );

  api.delete(
    '/trips/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Delete a trip or the rest of its series',
        params: idParamsSchema,
        querystring: tripScopeQuerySchema,
      },
    },
    async ({ actorContext, params, query }, reply) => {
      await runSetupTransaction(actorContext, (context) => deleteTrips(context, params.id, query.scope));
      return reply.code(204).send();
    },
  );
}

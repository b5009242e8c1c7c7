import {
  createPageSchema,
  idParamsSchema,
  newRouteInputSchema,
  routeInputSchema,
  routeSchema,
  searchPageQuerySchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { getRoute, listRoutes } from '../../catalog/routes';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { createRoute } from './create-route';
import { deleteRoute } from './delete-route';
import { editRoute } from './edit-route';

export function registerRouteEndpoints(api: Api): void {
  api.get(
    '/routes',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'List routes by name',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(routeSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listRoutes(db, actor.company.id, query),
  );

  api.get(
    '/routes/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Get a route', params: idParamsSchema, response: { 200: routeSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getRoute(db, actor.company.id, params.id),
  );

  api.post(
    '/routes',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a route', body: newRouteInputSchema, response: { 201: routeSchema } },
    },
    ({ actorContext, body }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => createRoute(context, body));
    },
  );

  api.patch(
    '/routes/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Edit a route, and its future trips that have no tickets',
        params: idParamsSchema,
        body: routeInputSchema.partial(),
        response: { 200: routeSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runSetupTransaction(actorContext, (context) => editRoute(context, params.id, body)),
  );

  api.delete(
    '/routes/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Delete a route and its fares', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runSetupTransaction(actorContext, (context) => deleteRoute(context, params.id));
      return reply.code(204).send();
    },
  );
}

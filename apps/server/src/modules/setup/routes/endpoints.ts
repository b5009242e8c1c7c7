import { routeInputSchema, routeSchema } from '@bus/contract';
import { runTransaction } from '../../../context';
import type { Api } from '../../../http/api';
import { createRoute } from './create-route';

export function registerRouteEndpoints(api: Api): void {
  api.post(
    '/routes',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a route', body: routeInputSchema, response: { 201: routeSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return runTransaction(request.actorContext, (context) => createRoute(context, request.body));
    },
  );
}

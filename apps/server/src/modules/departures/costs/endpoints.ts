import {
  costChangesSchema,
  costInputSchema,
  departureCostSchema,
  idParamsSchema,
  tripCostsSchema,
} from '@bus/contract';
import { runTransaction } from '../../../context';
import type { Api } from '../../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../../http/idempotency';
import { listTripCosts } from './queries';
import { createCost, deleteCost, updateCost } from './record-costs';

export function registerCostEndpoints(api: Api): void {
  api.get(
    '/trips/:id/costs',
    {
      config: { permission: 'costs.manage' },
      schema: {
        summary: "List a trip's costs, with its sales minus costs",
        params: idParamsSchema,
        response: { 200: tripCostsSchema },
      },
    },
    (request) => listTripCosts(request.actorContext, request.params.id),
  );

  api.post(
    '/trips/:id/costs',
    {
      config: { permission: 'costs.manage' },
      schema: {
        summary: 'Record a departure cost',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: costInputSchema,
        response: { 201: departureCostSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return runIdempotent(request, departureCostSchema, (context) =>
        createCost(context, request.params.id, request.body),
      );
    },
  );

  api.patch(
    '/costs/:id',
    {
      config: { permission: 'costs.manage' },
      schema: {
        summary: 'Edit a departure cost',
        params: idParamsSchema,
        body: costChangesSchema,
        response: { 200: departureCostSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runTransaction(actorContext, (context) => updateCost(context, params.id, body)),
  );

  api.delete(
    '/costs/:id',
    {
      config: { permission: 'costs.manage' },
      schema: { summary: 'Delete a departure cost', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runTransaction(actorContext, (context) => deleteCost(context, params.id));
      return reply.code(204).send();
    },
  );
}

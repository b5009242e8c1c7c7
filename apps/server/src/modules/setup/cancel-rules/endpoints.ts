import {
  cancelRuleInputSchema,
  cancelRuleSchema,
  createPageSchema,
  idParamsSchema,
  searchPageQuerySchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import {
  deleteCancelRule,
  getCancelRule,
  insertCancelRule,
  searchCancelRules,
  updateCancelRule,
} from '../../catalog/cancel-rules';

export function registerCancelRuleEndpoints(api: Api): void {
  api.get(
    '/cancel-rules',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'List cancel rules, from the largest minHoursBeforeDeparture to the smallest',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(cancelRuleSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => searchCancelRules(db, actor.company.id, query),
  );

  api.get(
    '/cancel-rules/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get a cancel rule', params: idParamsSchema, response: { 200: cancelRuleSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getCancelRule(db, actor.company.id, params.id),
  );

  api.post(
    '/cancel-rules',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Create a cancel rule',
        body: cancelRuleInputSchema,
        response: { 201: cancelRuleSchema },
      },
    },
    ({ actorContext: { db, actor }, body }, reply) => {
      reply.code(201);
      return insertCancelRule(db, actor.company.id, body);
    },
  );

  api.patch(
    '/cancel-rules/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Change a cancel rule',
        params: idParamsSchema,
        body: cancelRuleInputSchema.partial(),
        response: { 200: cancelRuleSchema },
      },
    },
    ({ actorContext: { db, actor }, params, body }) =>
      updateCancelRule(db, actor.company.id, params.id, body),
  );

  api.delete(
    '/cancel-rules/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Delete a cancel rule', params: idParamsSchema },
    },
    async ({ actorContext: { db, actor }, params }, reply) => {
      await deleteCancelRule(db, actor.company.id, params.id);
      return reply.code(204).send();
    },
  );
}

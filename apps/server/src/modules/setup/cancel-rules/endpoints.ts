import { cancelRuleInputSchema, cancelRuleSchema } from '@bus/contract';
import type { Api } from '../../../http/api';
import { insertCancelRule } from '../../catalog/cancel-rules';

export function registerCancelRuleEndpoints(api: Api): void {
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
}

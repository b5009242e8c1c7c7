import { coachLayoutInputSchema, coachLayoutSchema } from '@bus/contract';
import type { Api } from '../../../http/api';
import { insertCoachLayout } from '../../catalog/coach-layouts';

export function registerCoachLayoutEndpoints(api: Api): void {
  api.post(
    '/coach-layouts',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Create a coach layout',
        body: coachLayoutInputSchema,
        response: { 201: coachLayoutSchema },
      },
    },
    ({ actorContext: { db, actor }, body }, reply) => {
      reply.code(201);
      return insertCoachLayout(db, actor.company.id, body);
    },
  );
}

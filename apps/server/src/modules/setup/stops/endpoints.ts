import { createPageSchema, stopInputSchema, stopListQuerySchema, stopSchema } from '@bus/contract';
import type { Api } from '../../../http/api';
import { insertStop, listStops } from '../../catalog/stops';

export function registerStopEndpoints(api: Api): void {
  api.get(
    '/stops',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'List stops by name',
        querystring: stopListQuerySchema,
        response: { 200: createPageSchema(stopSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listStops(db, actor.company.id, query),
  );

  api.post(
    '/stops',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a stop', body: stopInputSchema, response: { 201: stopSchema } },
    },
    ({ actorContext: { db, actor }, body }, reply) => {
      reply.code(201);
      return insertStop(db, actor.company.id, body);
    },
  );
}

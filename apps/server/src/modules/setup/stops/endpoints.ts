import {
  createPageSchema,
  idParamsSchema,
  stopInputSchema,
  stopListQuerySchema,
  stopSchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { getStop, insertStop, listStops } from '../../catalog/stops';
import { deleteStop } from './delete-stop';
import { editStop } from './edit-stop';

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

  api.get(
    '/stops/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get a stop', params: idParamsSchema, response: { 200: stopSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getStop(db, actor.company.id, params.id),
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

  api.patch(
    '/stops/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Edit a stop',
        params: idParamsSchema,
        body: stopInputSchema.partial(),
        response: { 200: stopSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runSetupTransaction(actorContext, (context) => editStop(context, params.id, body)),
  );

  api.delete(
    '/stops/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Delete a stop that nothing uses', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runSetupTransaction(actorContext, (context) => deleteStop(context, params.id));
      return reply.code(204).send();
    },
  );
}

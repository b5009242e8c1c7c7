import {
  coachLayoutChangesSchema,
  coachLayoutInputSchema,
  coachLayoutSchema,
  createPageSchema,
  idParamsSchema,
  searchPageQuerySchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { getCoachLayout, insertCoachLayout, listCoachLayouts } from '../../catalog/coach-layouts';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { deleteCoachLayout } from './delete-coach-layout';
import { editCoachLayout } from './edit-coach-layout';

export function registerCoachLayoutEndpoints(api: Api): void {
  api.get(
    '/coach-layouts',
    {
      config: { permission: ['setup.manage', 'departures.manage'] },
      schema: {
        summary: 'List coach layouts by name',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(coachLayoutSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listCoachLayouts(db, actor.company.id, query),
  );

  api.get(
    '/coach-layouts/:id',
    {
      config: { permission: ['setup.manage', 'departures.manage'] },
      schema: { summary: 'Get a coach layout', params: idParamsSchema, response: { 200: coachLayoutSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getCoachLayout(db, actor.company.id, params.id),
  );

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

  api.patch(
    '/coach-layouts/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Edit a coach layout',
        params: idParamsSchema,
        body: coachLayoutChangesSchema,
        response: { 200: coachLayoutSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runSetupTransaction(actorContext, (context) => editCoachLayout(context, params.id, body)),
  );

  api.delete(
    '/coach-layouts/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Delete a coach layout that nothing uses', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runSetupTransaction(actorContext, (context) => deleteCoachLayout(context, params.id));
      return reply.code(204).send();
    },
  );
}

import {
  counterSchema,
  counterSetupInputSchema,
  createPageSchema,
  idParamsSchema,
  searchPageQuerySchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { getCounter, listCounters } from '../../identity/counters';
import { createCounter } from './create-counter';
import { deleteCounter } from './delete-counter';
import { editCounter } from './edit-counter';

export function registerCounterEndpoints(api: Api): void {
  api.get(
    '/counters',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'List counters by name',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(counterSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listCounters(db, actor.company.id, query),
  );

  api.get(
    '/counters/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get a counter', params: idParamsSchema, response: { 200: counterSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getCounter(db, actor.company.id, params.id),
  );

  api.post(
    '/counters',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Create a counter',
        body: counterSetupInputSchema,
        response: { 201: counterSchema },
      },
    },
    ({ actorContext, body }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => createCounter(context, body));
    },
  );

  api.patch(
    '/counters/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Edit a counter',
        params: idParamsSchema,
        body: counterSetupInputSchema.partial(),
        response: { 200: counterSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runSetupTransaction(actorContext, (context) => editCounter(context, params.id, body)),
  );

  api.delete(
    '/counters/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Delete a counter that has no users', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runSetupTransaction(actorContext, (context) => deleteCounter(context, params.id));
      return reply.code(204).send();
    },
  );
}

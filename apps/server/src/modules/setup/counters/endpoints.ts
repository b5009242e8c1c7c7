import { counterInputSchema, counterSchema } from '@bus/contract';
import { runTransaction } from '../../../context';
import type { Api } from '../../../http/api';
import { createCounter } from './create-counter';

export function registerCounterEndpoints(api: Api): void {
  api.post(
    '/counters',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a counter', body: counterInputSchema, response: { 201: counterSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return runTransaction(request.actorContext, (context) => createCounter(context, request.body));
    },
  );
}

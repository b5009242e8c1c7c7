import { fareInputSchema, fareSchema } from '@bus/contract';
import { runTransaction } from '../../../context';
import type { Api } from '../../../http/api';
import { createFare } from './create-fare';

export function registerFareEndpoints(api: Api): void {
  api.post(
    '/fares',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a fare', body: fareInputSchema, response: { 201: fareSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return runTransaction(request.actorContext, (context) => createFare(context, request.body));
    },
  );
}

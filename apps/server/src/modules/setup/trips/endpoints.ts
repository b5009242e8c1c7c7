import { tripInputSchema, tripSchema } from '@bus/contract';
import { runTransaction } from '../../../context';
import type { Api } from '../../../http/api';
import { createTrip } from './create-trip';

export function registerTripSetupEndpoints(api: Api): void {
  api.post(
    '/trips',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a trip', body: tripInputSchema, response: { 201: tripSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return runTransaction(request.actorContext, (context) => createTrip(context, request.body));
    },
  );
}

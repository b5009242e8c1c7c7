import { userInputSchema, userSchema } from '@bus/contract';
import { runTransaction } from '../../../context';
import type { Api } from '../../../http/api';
import { createUser } from './create-user';

export function registerUserEndpoints(api: Api): void {
  api.post(
    '/users',
    {
      config: { permission: 'users.manage' },
      schema: { summary: 'Create a user', body: userInputSchema, response: { 201: userSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return runTransaction(request.actorContext, (context) => createUser(context, request.body));
    },
  );
}

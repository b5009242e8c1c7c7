import { actorSchema, SERVER_TIME_HEADER, sessionSchema, signInInputSchema } from '@bus/contract';
import { getBearerToken } from '../../http/access-control';
import type { Api } from '../../http/api';
import { formatTimestamp } from '../../values/business-time';
import { registerPasswordEndpoints } from './password-endpoints';
import { deleteSession } from './sessions';
import { signIn } from './sign-in';

export function registerIdentityEndpoints(api: Api): void {
  registerPasswordEndpoints(api);

  api.post(
    '/sessions',
    {
      config: { permission: 'public' },
      schema: { summary: 'Sign in', body: signInInputSchema, response: { 201: sessionSchema } },
    },
    async (request, reply) => {
      const session = await signIn(api.dependencies, request.body);
      const serverTime = formatTimestamp(api.dependencies.clock.now(), session.company.timezone);
      return reply.code(201).header(SERVER_TIME_HEADER, serverTime).send(session);
    },
  );

  api.get(
    '/sessions/current',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get the signed-in user, company and counter', response: { 200: actorSchema } },
    },
    (request) => request.actorContext.actor,
  );

  api.delete(
    '/sessions/current',
    { config: { permission: 'authenticated' }, schema: { summary: 'Sign out' } },
    async (request, reply) => {
      await deleteSession(api.dependencies.db, getBearerToken(request));
      return reply.code(204).send();
    },
  );
}

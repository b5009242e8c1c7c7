import {
  createPageSchema,
  idParamsSchema,
  resetCodeSchema,
  searchPageQuerySchema,
  userDetailSchema,
  userInputSchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { getRequestLanguage } from '../../../i18n/request-language';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { getUser, listUsers } from '../../identity/users';
import { createUser } from './create-user';
import { deleteUser } from './delete-user';
import { issueResetCode } from './issue-reset-code';
import { updateUser } from './update-user';

export function registerUserEndpoints(api: Api): void {
  api.get(
    '/users',
    {
      config: { permission: 'users.manage' },
      schema: {
        summary: 'List users by name',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(userDetailSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listUsers(db, actor.company.id, query),
  );

  api.get(
    '/users/:id',
    {
      config: { permission: 'users.manage' },
      schema: { summary: 'Get a user', params: idParamsSchema, response: { 200: userDetailSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getUser(db, actor.company.id, params.id),
  );

  api.post(
    '/users',
    {
      config: { permission: 'users.manage' },
      schema: { summary: 'Create a user', body: userInputSchema, response: { 201: userDetailSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return runSetupTransaction(request.actorContext, (context) =>
        createUser(context, request.body, getRequestLanguage(request)),
      );
    },
  );

  api.patch(
    '/users/:id',
    {
      config: { permission: 'users.manage' },
      schema: {
        summary: 'Change a user',
        params: idParamsSchema,
        body: userInputSchema.partial(),
        response: { 200: userDetailSchema },
      },
    },
    (request) =>
      runSetupTransaction(request.actorContext, (context) =>
        updateUser(context, request.params.id, request.body, getRequestLanguage(request)),
      ),
  );

  api.delete(
    '/users/:id',
    { config: { permission: 'users.manage' }, schema: { summary: 'Delete a user', params: idParamsSchema } },
    async (request, reply) => {
      await runSetupTransaction(request.actorContext, (context) =>
        deleteUser(context, request.params.id, getRequestLanguage(request)),
      );
      return reply.code(204).send();
    },
  );

  api.post(
    '/users/:id/reset-codes',
    {
      config: { permission: 'users.manage' },
      schema: {
        summary: 'Issue a password reset code for a user',
        params: idParamsSchema,
        response: { 201: resetCodeSchema },
      },
    },
    ({ actorContext, params }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => issueResetCode(context, params.id));
    },
  );
}

import {
  createPageSchema,
  idParamsSchema,
  roleInputSchema,
  roleSchema,
  searchPageQuerySchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { getRole, listRoles } from '../../identity/roles';
import { createRole, deleteRole, updateRole } from './manage-roles';

export function registerRoleEndpoints(api: Api): void {
  api.get(
    '/roles',
    {
      config: { permission: 'users.manage' },
      schema: {
        summary: 'List roles by name',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(roleSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listRoles(db, actor.company.id, query),
  );

  api.get(
    '/roles/:id',
    {
      config: { permission: 'users.manage' },
      schema: { summary: 'Get a role', params: idParamsSchema, response: { 200: roleSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getRole(db, actor.company.id, params.id),
  );

  api.post(
    '/roles',
    {
      config: { permission: 'users.manage' },
      schema: { summary: 'Create a role', body: roleInputSchema, response: { 201: roleSchema } },
    },
    ({ actorContext, body }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => createRole(context, body));
    },
  );

  api.patch(
    '/roles/:id',
    {
      config: { permission: 'users.manage' },
      schema: {
        summary: 'Change a role',
        params: idParamsSchema,
        body: roleInputSchema.partial(),
        response: { 200: roleSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runSetupTransaction(actorContext, (context) => updateRole(context, params.id, body)),
  );

  api.delete(
    '/roles/:id',
    {
      config: { permission: 'users.manage' },
      schema: { summary: 'Delete a role that no user has', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runSetupTransaction(actorContext, (context) => deleteRole(context, params.id));
      return reply.code(204).send();
    },
  );
}

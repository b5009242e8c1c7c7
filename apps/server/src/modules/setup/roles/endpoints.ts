import { createPageSchema, roleSchema, searchPageQuerySchema } from '@bus/contract';
import type { Api } from '../../../http/api';
import { listRoles } from '../../identity/roles';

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
}

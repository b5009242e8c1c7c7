import {
  type Page,
  type Permission,
  PERMISSIONS_BY_BUILT_IN_ROLE,
  type Role,
  type SearchPageQuery,
} from '@bus/contract';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

export function resolvePermissions(role: Omit<Role, 'id'>): Permission[] {
  return role.isBuiltIn ? [...(PERMISSIONS_BY_BUILT_IN_ROLE.get(role.name) ?? [])] : role.permissions;
}

function selectRoles(db: Database, companyId: string) {
  return db
    .selectFrom('role')
    .select(['id', 'name', 'permissions', 'isBuiltIn'])
    .where('companyId', '=', companyId)
    .where('archivedAt', 'is', null);
}

function convertToRole(row: Role): Role {
  return { ...row, permissions: resolvePermissions(row) };
}

export async function getRole(db: Database, companyId: string, roleId: string): Promise<Role> {
  const row = await selectRoles(db, companyId)
    .where('id', '=', roleId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Role', roleId));
  return convertToRole(row);
}

export async function listRoles(
  db: Database,
  companyId: string,
  filter: SearchPageQuery,
): Promise<Page<Role>> {
  const page = await readPageByName(
    selectRoles(db, companyId).where(containsText('name', filter.query)),
    'role',
    filter,
  );
  return { ...page, items: page.items.map(convertToRole) };
}

import {
  type Page,
  type Permission,
  PERMISSIONS_BY_BUILT_IN_ROLE,
  type Role,
  type RoleInput,
  type SearchPageQuery,
} from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

export function resolvePermissions(role: Pick<Role, 'name' | 'permissions' | 'isBuiltIn'>): Permission[] {
  return role.isBuiltIn ? [...(PERMISSIONS_BY_BUILT_IN_ROLE.get(role.name) ?? [])] : role.permissions;
}

function selectRoles(db: Database, companyId: string) {
  return db
    .selectFrom('role')
    .select(['id', 'name', 'permissions', 'isBuiltIn'])
    .select((eb) =>
      eb
        .selectFrom('appUser')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('appUser.roleId', '=', 'role.id')
        .where('appUser.archivedAt', 'is', null)
        .$asScalar()
        .$notNull()
        .as('userCount'),
    )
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

export async function insertRole(db: Database, companyId: string, input: RoleInput): Promise<string> {
  const role = { ...input, id: createId(), companyId, isBuiltIn: false };
  await rejectDuplicate('name', db.insertInto('role').values(role).execute());
  return role.id;
}

export async function updateRoleRow(db: Database, roleId: string, input: RoleInput): Promise<void> {
  await rejectDuplicate('name', db.updateTable('role').set(input).where('id', '=', roleId).execute());
}

export async function archiveRole(db: Database, roleId: string, archivedAt: Date): Promise<void> {
  await db.updateTable('role').set({ archivedAt }).where('id', '=', roleId).execute();
}

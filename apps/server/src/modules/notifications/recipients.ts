import type { Permission } from '@bus/contract';
import type { Database } from '../../db/schema';
import { resolvePermissions } from '../identity/roles';

/** The union of the given groups, without `excludedUserId`. */
export interface Recipients {
  userIds?: string[];
  /** Selects the users whose counter is at one of these stops. */
  stopIds?: string[];
  /** Selects the users whose role has this permission. */
  permission?: Permission;
  /** The acting user, who needs no notification of their own action. */
  excludedUserId?: string;
}

async function findRoleIds(db: Database, companyId: string, permission: Permission): Promise<string[]> {
  const roles = await db
    .selectFrom('role')
    .select(['id', 'name', 'permissions', 'isBuiltIn'])
    .where('companyId', '=', companyId)
    .where('archivedAt', 'is', null)
    .execute();
  return roles.filter((role) => resolvePermissions(role).includes(permission)).map((role) => role.id);
}

/** Returns each matching active user once. */
export async function findRecipientIds(
  db: Database,
  companyId: string,
  { userIds = [], stopIds = [], permission, excludedUserId }: Recipients,
): Promise<string[]> {
  const roleIds = permission === undefined ? [] : await findRoleIds(db, companyId, permission);
  const users = await db
    .selectFrom('appUser')
    .leftJoin('counter', 'counter.id', 'appUser.counterId')
    .select('appUser.id')
    .where('appUser.companyId', '=', companyId)
    .where('appUser.archivedAt', 'is', null)
    .where('appUser.isActive', '=', true)
    .where((eb) =>
      eb.or([
        eb('appUser.id', '=', eb.fn.any(eb.val(userIds))),
        eb('appUser.roleId', '=', eb.fn.any(eb.val(roleIds))),
        eb('counter.stopId', '=', eb.fn.any(eb.val(stopIds))),
      ]),
    )
    .execute();
  return users.map((user) => user.id).filter((userId) => userId !== excludedUserId);
}

import type { Role, RoleInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { AppError } from '../../../errors';
import { requireAllPermissions } from '../../identity/actor';
import { archiveRole, getRole, insertRole, updateRoleRow } from '../../identity/roles';
import { assertNotInUse } from '../record-in-use';
import { listBlockingUsers } from '../user-usage';

async function getEditableRole({ db, actor }: ActorTransactionContext, roleId: string): Promise<Role> {
  const role = await getRole(db, actor.company.id, roleId);
  if (role.isBuiltIn) throw new AppError('BUILT_IN_ROLE', `Role (${roleId}) is built in and cannot change`);
  requireAllPermissions(actor, role.permissions);
  return role;
}

export async function createRole({ db, actor }: ActorTransactionContext, input: RoleInput): Promise<Role> {
  requireAllPermissions(actor, input.permissions);
  const roleId = await insertRole(db, actor.company.id, input);
  return getRole(db, actor.company.id, roleId);
}

export async function updateRole(
  context: ActorTransactionContext,
  roleId: string,
  changes: Partial<RoleInput>,
): Promise<Role> {
  const role = await getEditableRole(context, roleId);
  const { name = role.name, permissions = role.permissions } = changes;
  requireAllPermissions(context.actor, permissions);

  await updateRoleRow(context.db, roleId, { name, permissions });
  return { ...role, name, permissions };
}

/** Archives the role, because deleted users can still refer to it. */
export async function deleteRole(context: ActorTransactionContext, roleId: string): Promise<void> {
  const { db, clock } = context;
  await getEditableRole(context, roleId);
  assertNotInUse(`Role (${roleId})`, await listBlockingUsers(context, 'roleId', roleId));

  await archiveRole(db, roleId, clock.now());
}

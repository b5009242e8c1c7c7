import type { Language, UserDetail, UserInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { enqueueAccountNotice } from '../../identity/account-emails';
import { requireAllPermissions } from '../../identity/actor';
import { getCounter } from '../../identity/counters';
import { replacePassword, revokeAccess } from '../../identity/credentials';
import { deleteResetCodes } from '../../identity/reset-codes';
import { getRole } from '../../identity/roles';
import { getUser, updateUserRow } from '../../identity/users';
import { assertNotLastAdmin, getManageableUser } from './user-rules';

export async function updateUser(
  context: ActorTransactionContext,
  userId: string,
  { password, ...changes }: Partial<UserInput>,
  language: Language,
): Promise<UserDetail> {
  const { db, actor } = context;
  const user = await getManageableUser(context, userId);
  const role = await getRole(db, actor.company.id, changes.roleId ?? user.roleId);
  const isDisabling = user.isActive && changes.isActive === false;
  const isRoleChanging = role.id !== user.roleId;
  const isEmailChanging = changes.email !== undefined && changes.email !== user.email;

  requireAllPermissions(actor, role.permissions);
  if (changes.counterId) await getCounter(db, actor.company.id, changes.counterId);
  if (isDisabling || isRoleChanging) await assertNotLastAdmin(context, user);

  await updateUserRow(db, userId, changes);
  // An existing code went to the previous address, or was issued by someone who could manage the previous role.
  if (isEmailChanging || isRoleChanging) await deleteResetCodes(db, userId);
  if (password !== undefined) {
    await replacePassword(db, userId, password);
    await enqueueAccountNotice(context, { kind: 'passwordChanged', userId, language });
  }
  if (isDisabling) {
    await revokeAccess(db, userId);
    await enqueueAccountNotice(context, { kind: 'accountDisabled', userId, language });
  }
  return getUser(db, actor.company.id, userId);
}

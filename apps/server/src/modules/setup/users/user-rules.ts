import type { User, UserDetail } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { AppError } from '../../../errors';
import { requireAllPermissions } from '../../identity/actor';
import { getUser } from '../../identity/users';

/** Refuses a user who has a permission that the actor lacks, since control of that account would grant it. */
export async function getManageableUser(
  { db, actor }: ActorTransactionContext,
  userId: string,
): Promise<UserDetail> {
  const user = await getUser(db, actor.company.id, userId);
  requireAllPermissions(actor, user.permissions);
  return user;
}

/** Requires the setup lock: without it, two admins could remove each other concurrently. */
export async function assertNotLastAdmin({ db }: ActorTransactionContext, user: User): Promise<void> {
  // Role names are unique in a company, so only the built-in role has this name.
  if (user.roleName !== 'admin' || !user.isActive) return;
  await db
    .selectFrom('appUser')
    .select('id')
    .where('roleId', '=', user.roleId)
    .where('isActive', '=', true)
    .where('id', '!=', user.id)
    .limit(1)
    .executeTakeFirstOrThrow(() => new AppError('LAST_ADMIN', `User (${user.id}) is the last active admin`));
}

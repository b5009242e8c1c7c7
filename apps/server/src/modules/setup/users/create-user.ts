import type { Language, UserDetail, UserInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { enqueueAccountNotice } from '../../identity/account-emails';
import { requireAllPermissions } from '../../identity/actor';
import { getCounter } from '../../identity/counters';
import { getRole } from '../../identity/roles';
import { getUser, insertUser } from '../../identity/users';

export async function createUser(
  context: ActorTransactionContext,
  input: UserInput,
  language: Language,
): Promise<UserDetail> {
  const { db, actor } = context;
  const role = await getRole(db, actor.company.id, input.roleId);
  requireAllPermissions(actor, role.permissions);
  if (input.counterId) await getCounter(db, actor.company.id, input.counterId);

  const userId = await insertUser(db, actor.company.id, input);
  const user = await getUser(db, actor.company.id, userId);
  if (user.isActive) await enqueueAccountNotice(context, { kind: 'accountCreated', userId, language });
  return user;
}

import type { User, UserInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { requirePermission } from '../../identity/actor';
import { getCounter } from '../../identity/counters';
import { getRole } from '../../identity/roles';
import { getUser, insertUser } from '../../identity/users';

export async function createUser({ db, actor }: ActorTransactionContext, input: UserInput): Promise<User> {
  const role = await getRole(db, actor.company.id, input.roleId);
  // A user cannot grant a permission that they lack.
  for (const permission of role.permissions) requirePermission(actor, permission);
  const counter = input.counterId ? await getCounter(db, actor.company.id, input.counterId) : null;

  const userId = await insertUser(db, actor.company.id, { ...input, counterId: counter?.id });
  return getUser(db, actor.company.id, userId);
}

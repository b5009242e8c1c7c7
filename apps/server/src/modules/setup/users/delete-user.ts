import type { Language } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { enqueueAccountNotice } from '../../identity/account-emails';
import { revokeAccess } from '../../identity/credentials';
import { archiveUser } from '../../identity/users';
import { assertNotLastAdmin, getManageableUser } from './user-rules';

/** Archives the user, so that tickets and ledger entries keep their name. */
export async function deleteUser(
  context: ActorTransactionContext,
  userId: string,
  language: Language,
): Promise<void> {
  const { db, clock } = context;
  const user = await getManageableUser(context, userId);
  await assertNotLastAdmin(context, user);

  await archiveUser(db, userId, clock.now());
  await revokeAccess(db, userId);
  if (user.isActive) await enqueueAccountNotice(context, { kind: 'accountDisabled', userId, language });
}

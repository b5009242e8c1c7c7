import type { ResetCode } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { AppError } from '../../../errors';
import { formatTimestamp } from '../../../values/business-time';
import { buildAttemptKey, resetAttempts } from '../../identity/attempt-limit';
import { lockCredentials } from '../../identity/credentials';
import { createResetCode } from '../../identity/reset-codes';
import { getManageableUser } from './user-rules';

export async function issueResetCode(context: ActorTransactionContext, userId: string): Promise<ResetCode> {
  const { db, actor } = context;
  const { username } = await getManageableUser(context, userId);
  const { isActive } = await lockCredentials(db, userId);
  if (!isActive) throw new AppError('ACCOUNT_DISABLED', `User (${userId}) is disabled`);

  const { code, expiresAt } = await createResetCode(context, userId, 'admin');
  await resetAttempts(db, buildAttemptKey('reset-password', { companyCode: actor.company.code, username }));
  return { code, expiresAt: formatTimestamp(expiresAt, actor.company.timezone) };
}

import type { Language, PasswordChangeInput, Session } from '@bus/contract';
import { type ActorContext, runTransaction } from '../../context';
import { AppError } from '../../errors';
import { enqueueAccountNotice } from './account-emails';
import { buildAttemptKey, consumeAttempt, resetAttempts } from './attempt-limit';
import { lockCredentials, replacePassword } from './credentials';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';

const MAX_CHANGE_ATTEMPT_COUNT = 10;

/** Ends every session of the actor, and returns a new one for the device that made the change. */
export async function changePassword(
  actorContext: ActorContext,
  input: PasswordChangeInput,
  language: Language,
): Promise<Session> {
  const { user, company } = actorContext.actor;
  const attemptKey = buildAttemptKey('change-password', {
    companyCode: company.code,
    username: user.username,
  });
  await consumeAttempt(actorContext, attemptKey, MAX_CHANGE_ATTEMPT_COUNT);

  return runTransaction(actorContext, async (context) => {
    const { db, actor } = context;
    const { passwordHash, isActive } = await lockCredentials(db, user.id);
    if (!isActive) throw new AppError('UNAUTHENTICATED', `User (${user.id}) is disabled`);
    const isPasswordCorrect = await verifyPassword(passwordHash, input.currentPassword);
    if (!isPasswordCorrect) throw new AppError('INCORRECT_PASSWORD', 'currentPassword is incorrect');

    await replacePassword(db, user.id, input.newPassword);
    await resetAttempts(db, attemptKey);
    await enqueueAccountNotice(context, { kind: 'passwordChanged', userId: user.id, language });
    return { ...actor, token: await createSession(context, user.id) };
  });
}

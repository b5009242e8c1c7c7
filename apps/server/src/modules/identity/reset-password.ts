import type { Language, PasswordResetInput } from '@bus/contract';
import { type Dependencies, runTransaction } from '../../context';
import { AppError } from '../../errors';
import { enqueueAccountNotice } from './account-emails';
import { buildAttemptKey, consumeAttempt, resetAttempts } from './attempt-limit';
import { findCredentials, lockCredentials, replacePassword } from './credentials';
import { consumeResetCode, findResetCodeHash } from './reset-codes';

const MAX_RESET_ATTEMPT_COUNT = 5;

function createResetCodeError(): AppError {
  return new AppError('INVALID_RESET_CODE', 'code is incorrect, expired or already used');
}

export async function resetPassword(
  dependencies: Dependencies,
  input: PasswordResetInput,
  language: Language,
): Promise<void> {
  const attemptKey = buildAttemptKey('reset-password', input);
  await consumeAttempt(dependencies, attemptKey, MAX_RESET_ATTEMPT_COUNT);

  const credentials = await findCredentials(dependencies.db, input);
  const codeHash = await findResetCodeHash(dependencies, credentials?.userId ?? null, input.code);
  if (credentials === undefined || codeHash === undefined) throw createResetCodeError();

  await runTransaction(dependencies, async (context) => {
    const { db } = context;
    const { userId } = await lockCredentials(db, credentials.userId);
    const isCodeConsumed = await consumeResetCode(db, userId, codeHash);
    if (!isCodeConsumed) throw createResetCodeError();

    await replacePassword(db, userId, input.newPassword);
    await resetAttempts(db, attemptKey);
    await resetAttempts(db, buildAttemptKey('sign-in', input));
    await enqueueAccountNotice(context, { kind: 'passwordChanged', userId, language });
  });
}

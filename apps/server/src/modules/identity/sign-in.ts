import type { Session, SignInInput } from '@bus/contract';
import { type Dependencies, runTransaction, type TransactionContext } from '../../context';
import { AppError } from '../../errors';
import { hasPermission } from './actor';
import { getActor } from './actor-queries';
import { buildAttemptKey, consumeAttempt, resetAttempts } from './attempt-limit';
import { findCredentials, lockCredentials } from './credentials';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';

const MAX_SIGN_IN_ATTEMPT_COUNT = 10;

function createCredentialsError(): AppError {
  return new AppError('INVALID_CREDENTIALS', 'companyCode, username or password is incorrect');
}

async function startSession(
  context: TransactionContext,
  userId: string,
  verifiedHash: string,
): Promise<Session> {
  const { passwordHash } = await lockCredentials(context.db, userId);
  if (passwordHash !== verifiedHash) throw createCredentialsError();

  const actor = await getActor(context.db, userId);
  if (!actor.user.isActive) throw new AppError('ACCOUNT_DISABLED', `User (${userId}) is disabled`);
  if (actor.counter === null && !hasPermission(actor, 'setup.manage')) {
    throw new AppError('NO_COUNTER_ASSIGNED', `User (${userId}) has no counterId`);
  }
  return { ...actor, token: await createSession(context, userId) };
}

export async function signIn(dependencies: Dependencies, input: SignInInput): Promise<Session> {
  const { db } = dependencies;
  const attemptKey = buildAttemptKey('sign-in', input);
  await consumeAttempt(dependencies, attemptKey, MAX_SIGN_IN_ATTEMPT_COUNT);

  const credentials = await findCredentials(db, input);
  const isPasswordCorrect = await verifyPassword(credentials?.passwordHash, input.password);
  if (credentials === undefined || !isPasswordCorrect) throw createCredentialsError();
  await resetAttempts(db, attemptKey);

  return runTransaction(dependencies, (context) =>
    startSession(context, credentials.userId, credentials.passwordHash),
  );
}

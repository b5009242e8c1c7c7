import type { Session, SignInInput } from '@bus/contract';
import type { Dependencies } from '../../context';
import type { Database } from '../../db/schema';
import { AppError } from '../../errors';
import { hasPermission } from './actor';
import { getActor } from './actor-queries';
import { consumeAttempt, resetAttempts } from './attempt-limit';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';

const MAX_SIGN_IN_ATTEMPT_COUNT = 10;

function findCredentials(
  db: Database,
  companyCode: string,
  username: string,
): Promise<{ userId: string; passwordHash: string } | undefined> {
  return db
    .selectFrom('appUser')
    .innerJoin('company', 'company.id', 'appUser.companyId')
    .select(['appUser.id as userId', 'appUser.passwordHash'])
    .where('company.code', '=', companyCode)
    .where('appUser.username', '=', username)
    .where('appUser.archivedAt', 'is', null)
    .executeTakeFirst();
}

export async function signIn(dependencies: Dependencies, input: SignInInput): Promise<Session> {
  const { db } = dependencies;
  const attemptKey = JSON.stringify(['sign-in', input.companyCode, input.username]);
  await consumeAttempt(dependencies, attemptKey, MAX_SIGN_IN_ATTEMPT_COUNT);

  const credentials = await findCredentials(db, input.companyCode, input.username);
  const isPasswordCorrect = await verifyPassword(credentials?.passwordHash, input.password);
  if (credentials === undefined || !isPasswordCorrect) {
    throw new AppError('INVALID_CREDENTIALS', 'companyCode, username or password is incorrect');
  }
  await resetAttempts(db, attemptKey);

  const actor = await getActor(db, credentials.userId);
  if (!actor.user.isActive) throw new AppError('ACCOUNT_DISABLED', `User (${actor.user.id}) is disabled`);
  if (actor.counter === null && !hasPermission(actor, 'setup.manage')) {
    throw new AppError('NO_COUNTER_ASSIGNED', `User (${actor.user.id}) has no counterId`);
  }
  return { ...actor, token: await createSession(dependencies, actor.user.id) };
}

import type { AccountReference } from '@bus/contract';
import { sql } from 'kysely';
import type { Dependencies } from '../../context';
import type { Database } from '../../db/schema';
import { AppError } from '../../errors';
import { addMinutes } from '../../values/business-time';
import { hashText } from '../../values/hash';

const WINDOW_MINUTES = 15;

type LimitedAction = 'sign-in' | 'change-password' | 'request-reset-code' | 'reset-password';

/** The key holds names instead of a user id, so that an unknown account is limited like an existing one. */
export function buildAttemptKey(action: LimitedAction, account: AccountReference): string {
  return JSON.stringify([action, account.companyCode, account.username]);
}

/**
 * Counts an attempt under `key`, and refuses it if the window already has `maxAttemptCount`.
 * Call it before the attempt and outside a transaction, so that concurrent and failed attempts are counted.
 */
export async function consumeAttempt(
  { db, clock }: Dependencies,
  key: string,
  maxAttemptCount: number,
): Promise<void> {
  const now = clock.now();
  const isWindowOpen = sql`attempt_counter.expires_at > ${now}`;
  const { attemptCount } = await db
    .insertInto('attemptCounter')
    .values({ keyHash: hashText(key), attemptCount: 1, expiresAt: addMinutes(now, WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isWindowOpen} then attempt_counter.attempt_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then attempt_counter.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();

  if (attemptCount > maxAttemptCount) {
    throw new AppError(
      'TOO_MANY_ATTEMPTS',
      `More than ${maxAttemptCount} attempts in ${WINDOW_MINUTES} minutes`,
    );
  }
}

export async function resetAttempts(db: Database, key: string): Promise<void> {
  await db.deleteFrom('attemptCounter').where('keyHash', '=', hashText(key)).execute();
}

export async function deleteExpiredAttempts({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('attemptCounter').where('expiresAt', '<=', clock.now()).execute();
}

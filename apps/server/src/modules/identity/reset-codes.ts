import { randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@bus/contract';
import type { Dependencies } from '../../context';
import type { Database } from '../../db/schema';
import type { ResetCodeSource } from '../../db/tables/identity';
import { addMinutes } from '../../values/business-time';
import { hashPassword, verifyPassword } from './passwords';

const SOURCES: ResetCodeSource[] = ['email', 'admin'];

/** Replaces the user's code from `source`. A code is short enough to enumerate, so it is hashed like a password. */
export async function createResetCode(
  { db, clock }: Dependencies,
  userId: string,
  source: ResetCodeSource,
): Promise<{ code: string; expiresAt: Date }> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = await hashPassword(code);
  const expiresAt = addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES);
  await db
    .insertInto('resetCode')
    .values({ userId, source, codeHash, expiresAt })
    .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet({ codeHash, expiresAt }))
    .execute();
  return { code, expiresAt };
}

/**
 * Returns the hash of the user's unexpired code that equals `code`. It does the same work for a null `userId`
 * and for any number of stored codes, so that response time does not reveal which accounts exist.
 */
export async function findResetCodeHash(
  { db, clock }: Dependencies,
  userId: string | null,
  code: string,
): Promise<string | undefined> {
  const storedCodes = await db
    .selectFrom('resetCode')
    .select(['source', 'codeHash'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', clock.now())
    .execute();

  let matchingHash: string | undefined;
  for (const source of SOURCES) {
    const codeHash = storedCodes.find((storedCode) => storedCode.source === source)?.codeHash;
    if (await verifyPassword(codeHash, code)) matchingHash = codeHash;
  }
  return matchingHash;
}

/** Deletes the code, and returns false if a concurrent request has already used or replaced it. */
export async function consumeResetCode(db: Database, userId: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('resetCode')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteResetCodes(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('resetCode').where('userId', '=', userId).execute();
}

export async function deleteExpiredResetCodes({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('resetCode').where('expiresAt', '<=', clock.now()).execute();
}

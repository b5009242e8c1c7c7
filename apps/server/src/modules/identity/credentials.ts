import type { AccountReference } from '@bus/contract';
import type { Database } from '../../db/schema';
import { hashPassword } from './passwords';
import { deleteResetCodes } from './reset-codes';
import { deleteUserSessions } from './sessions';

interface Credentials {
  userId: string;
  passwordHash: string;
  email: string | null;
  isActive: boolean;
}

function selectCredentials(db: Database) {
  return db
    .selectFrom('appUser')
    .select(['appUser.id as userId', 'appUser.passwordHash', 'appUser.email', 'appUser.isActive']);
}

export function findCredentials(db: Database, account: AccountReference): Promise<Credentials | undefined> {
  return selectCredentials(db)
    .innerJoin('company', 'company.id', 'appUser.companyId')
    .where('company.code', '=', account.companyCode)
    .where('appUser.username', '=', account.username)
    .where('appUser.archivedAt', 'is', null)
    .executeTakeFirst();
}

/**
 * Locks the user's row and reads it. A transaction calls it before it creates a session or a reset code,
 * so that neither outlives a concurrent password change or deactivation.
 */
export function lockCredentials(db: Database, userId: string): Promise<Credentials> {
  return selectCredentials(db).where('appUser.id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** Ends the user's sessions and deletes their reset codes. Call it after updating the user's row. */
export async function revokeAccess(db: Database, userId: string): Promise<void> {
  await deleteUserSessions(db, userId);
  await deleteResetCodes(db, userId);
}

export async function replacePassword(db: Database, userId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.updateTable('appUser').set({ passwordHash }).where('id', '=', userId).execute();
  await revokeAccess(db, userId);
}

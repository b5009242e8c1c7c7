import { randomBytes } from 'node:crypto';
import { type Actor, MINUTE_MS, SESSION_IDLE_TIMEOUT_MS } from '@bus/contract';
import type { Dependencies } from '../../context';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { AppError } from '../../errors';
import { hashText } from '../../values/hash';
import { convertToActor, selectActors } from './actor-queries';

const TOKEN_BYTE_COUNT = 32;
// Limits lastUsedAt to one write per minute and session.
const LAST_USED_RESOLUTION_MS = MINUTE_MS;

/** Returns the token. Only its hash is stored. */
export async function createSession({ db, clock }: Dependencies, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insertInto('session')
    .values({ tokenHash: hashText(token), userId, lastUsedAt: clock.now() })
    .execute();
  return token;
}

const sessionActorQuery = precompileQuery(
  (db, { tokenHash, idleSince }: ParameterSet<{ tokenHash: string; idleSince: Date }>) =>
    selectActors(db)
      .innerJoin('session', 'session.userId', 'appUser.id')
      .select('session.lastUsedAt')
      .where('session.tokenHash', '=', tokenHash)
      .where('session.lastUsedAt', '>', idleSince)
      .where('appUser.isActive', '=', true),
);

/** Reads the user and role on every call, so that a change to either applies to the next request. */
export async function authenticateToken({ db, clock }: Dependencies, token: string): Promise<Actor> {
  const now = clock.now();
  const tokenHash = hashText(token);
  const idleSince = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  const row = await sessionActorQuery.executeTakeFirst(db, { tokenHash, idleSince });
  if (row === undefined) throw new AppError('UNAUTHENTICATED', 'The token is unknown or expired');

  const { lastUsedAt, ...actorRow } = row;
  if (now.getTime() - lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
    await db.updateTable('session').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
  }
  return convertToActor(actorRow);
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('session').where('tokenHash', '=', hashText(token)).execute();
}

export async function deleteUserSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('session').where('userId', '=', userId).execute();
}

export async function deleteExpiredSessions({ db, clock }: Dependencies): Promise<void> {
  const idleSince = new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS);
  await db.deleteFrom('session').where('lastUsedAt', '<=', idleSince).execute();
}

import type { ActorTransactionContext } from '../../../context';
import { archiveCounter, getCounter } from '../../identity/counters';
import { assertNotInUse, REFERENCE_QUERY_LIMIT } from '../record-in-use';

export async function deleteCounter(
  { db, actor, clock }: ActorTransactionContext,
  counterId: string,
): Promise<void> {
  const counter = await getCounter(db, actor.company.id, counterId);
  // Disabled users count too, because they can be enabled again.
  const users = await db
    .selectFrom('appUser')
    .select(['id', 'displayName as name'])
    .where('companyId', '=', actor.company.id)
    .where('counterId', '=', counter.id)
    .where('archivedAt', 'is', null)
    .orderBy('displayName')
    .limit(REFERENCE_QUERY_LIMIT)
    .execute();
  assertNotInUse(
    `Counter (${counter.id})`,
    users.map((user) => ({ ...user, type: 'user' })),
  );

  await archiveCounter(db, counter.id, clock.now());
}

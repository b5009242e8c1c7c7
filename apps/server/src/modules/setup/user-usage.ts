import type { BlockingRecord } from '@bus/contract';
import type { ActorContext } from '../../context';
import { REFERENCE_QUERY_LIMIT } from './record-in-use';

/** Lists the users of a counter or role, for `assertNotInUse`. Disabled users count, because they can be enabled again. */
export async function listBlockingUsers(
  { db, actor }: ActorContext,
  column: 'counterId' | 'roleId',
  recordId: string,
): Promise<BlockingRecord[]> {
  const users = await db
    .selectFrom('appUser')
    .select(['id', 'displayName as name'])
    .where('companyId', '=', actor.company.id)
    .where(column, '=', recordId)
    .where('archivedAt', 'is', null)
    .orderBy('displayName')
    .limit(REFERENCE_QUERY_LIMIT)
    .execute();
  return users.map((user) => ({ ...user, type: 'user' }));
}

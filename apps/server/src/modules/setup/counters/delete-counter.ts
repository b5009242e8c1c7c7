import type { ActorTransactionContext } from '../../../context';
import { archiveCounter, getCounter } from '../../identity/counters';
import { assertNotInUse } from '../record-in-use';
import { listBlockingUsers } from '../user-usage';

export async function deleteCounter(context: ActorTransactionContext, counterId: string): Promise<void> {
  const { db, actor, clock } = context;
  const counter = await getCounter(db, actor.company.id, counterId);
  assertNotInUse(`Counter (${counter.id})`, await listBlockingUsers(context, 'counterId', counter.id));

  await archiveCounter(db, counter.id, clock.now());
}

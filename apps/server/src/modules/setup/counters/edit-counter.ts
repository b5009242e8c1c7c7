import type { Counter, CounterSetupInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { assertStopsExist } from '../../catalog/stops';
import { requirePermission } from '../../identity/actor';
import { assignCounter, getCounter, updateCounter } from '../../identity/counters';

export async function editCounter(
  { db, actor }: ActorTransactionContext,
  counterId: string,
  changes: Partial<CounterSetupInput>,
): Promise<Counter> {
  if (changes.shouldAssignToSelf) requirePermission(actor, 'users.manage');
  const counter = { ...(await getCounter(db, actor.company.id, counterId)), ...changes };
  await assertStopsExist(db, actor.company.id, [counter.stopId]);

  await updateCounter(db, counterId, counter);
  if (changes.shouldAssignToSelf) await assignCounter(db, actor.user.id, counterId);
  return getCounter(db, actor.company.id, counterId);
}

import type { Counter, CounterSetupInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { assertStopsExist } from '../../catalog/stops';
import { requirePermission } from '../../identity/actor';
import { assignCounter, getCounter, insertCounter } from '../../identity/counters';

export async function createCounter(
  { db, actor }: ActorTransactionContext,
  input: CounterSetupInput,
): Promise<Counter> {
  if (input.shouldAssignToSelf) requirePermission(actor, 'users.manage');
  await assertStopsExist(db, actor.company.id, [input.stopId]);

  const counterId = await insertCounter(db, actor.company.id, input);
  if (input.shouldAssignToSelf) await assignCounter(db, actor.user.id, counterId);
  return getCounter(db, actor.company.id, counterId);
}

import type { Counter, CounterInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { assertStopsExist } from '../../catalog/stops';
import { getCounter, insertCounter } from '../../identity/counters';

export async function createCounter(
  { db, actor }: ActorTransactionContext,
  input: CounterInput,
): Promise<Counter> {
  await assertStopsExist(db, actor.company.id, [input.stopId]);
  const counterId = await insertCounter(db, actor.company.id, input);
  return getCounter(db, actor.company.id, counterId);
}

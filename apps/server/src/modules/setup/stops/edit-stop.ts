import type { Stop, StopInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { getStop, updateStop } from '../../catalog/stops';

export async function editStop(
  { db, actor }: ActorTransactionContext,
  stopId: string,
  changes: Partial<StopInput>,
): Promise<Stop> {
  const stop = { ...(await getStop(db, actor.company.id, stopId)), ...changes };
  await updateStop(db, stop);
  return stop;
}

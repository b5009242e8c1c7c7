import type { Fare, FareInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { getFare, updateFare } from '../../catalog/fares';
import { assertFaresValid } from './assert-fares-valid';

export async function editFare(
  context: ActorTransactionContext,
  fareId: string,
  changes: Partial<FareInput>,
): Promise<Fare> {
  const { db, actor } = context;
  const fare = { ...(await getFare(db, actor.company.id, fareId)), ...changes };
  await assertFaresValid(context, fare.routeId, [fare]);
  await updateFare(db, fare);
  return fare;
}

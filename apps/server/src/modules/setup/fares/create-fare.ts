import type { Fare, FareInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { insertFare } from '../../catalog/fares';
import { assertFaresValid } from './assert-fares-valid';

export async function createFare(context: ActorTransactionContext, input: FareInput): Promise<Fare> {
  await assertFaresValid(context, input.routeId, [input]);
  return insertFare(context.db, context.actor.company.id, input);
}

import type { CostChanges, CostInput, DepartureCost } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { createId } from '../../../db/ids';
import type { DepartureCostTable } from '../../../db/tables/departures';
import { createNotFoundError } from '../../../errors';
import { getUserIncludingArchived } from '../../identity/users';
import { insertLedgerEntries, type NewLedgerEntry } from '../../ledger/entries';
import { lockTrip } from '../../trips/lock-trip';
import { getTripRecord } from '../../trips/queries';
import { getCost } from './queries';

function buildCostEntry(cost: DepartureCostTable): NewLedgerEntry {
  return {
    type: 'cost',
    amountCents: -cost.amountCents,
    method: cost.paidByUserId === null ? null : 'cash',
    userId: cost.paidByUserId ?? cost.createdByUserId,
    counterId: cost.counterId,
    tripId: cost.tripId,
  };
}

function buildReversingEntry(cost: DepartureCostTable): NewLedgerEntry {
  return { ...buildCostEntry(cost), amountCents: cost.amountCents };
}

/** Returns the payer's counter, or the actor's when the office pays. Throws NOT_FOUND for an unknown payer. */
async function resolveCounterId(
  { db, actor }: ActorTransactionContext,
  paidByUserId: string | null,
): Promise<string | null> {
  const user =
    paidByUserId === null ? actor.user : await getUserIncludingArchived(db, actor.company.id, paidByUserId);
  return user.counterId;
}

/** The row lock prevents concurrent requests from reversing the same amount twice. */
function lockCost({ db, actor }: ActorTransactionContext, costId: string): Promise<DepartureCostTable> {
  return db
    .selectFrom('departureCost')
    .selectAll()
    .where('companyId', '=', actor.company.id)
    .where('id', '=', costId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Departure cost', costId));
}

export async function createCost(
  context: ActorTransactionContext,
  tripId: string,
  { type, amountCents, note = '', paidByUserId = null }: CostInput,
): Promise<DepartureCost> {
  const { db, actor, clock } = context;
  // The lock orders this insert against a concurrent deletion of the trip.
  await lockTrip(context, actor.company.id, tripId);
  const trip = await getTripRecord(db, actor.company.id, tripId);
  const cost: DepartureCostTable = {
    id: createId(),
    companyId: actor.company.id,
    tripId: trip.id,
    type,
    amountCents,
    note,
    paidByUserId,
    counterId: await resolveCounterId(context, paidByUserId),
    createdByUserId: actor.user.id,
    createdAt: clock.now(),
  };

  await db.insertInto('departureCost').values(cost).execute();
  await insertLedgerEntries(db, actor.company, [buildCostEntry(cost)], cost.createdAt);
  return getCost(context, cost.id);
}

export async function updateCost(
  context: ActorTransactionContext,
  costId: string,
  changes: CostChanges,
): Promise<DepartureCost> {
  const { db, actor, clock } = context;
  const previousCost = await lockCost(context, costId);
  const cost = { ...previousCost, ...changes };
  const hasPayerChanged = cost.paidByUserId !== previousCost.paidByUserId;
  if (hasPayerChanged) cost.counterId = await resolveCounterId(context, cost.paidByUserId);

  await db
    .updateTable('departureCost')
    .set({ ...changes, counterId: cost.counterId })
    .where('id', '=', costId)
    .execute();
  if (hasPayerChanged || cost.amountCents !== previousCost.amountCents) {
    const entries = [buildReversingEntry(previousCost), buildCostEntry(cost)];
    await insertLedgerEntries(db, actor.company, entries, clock.now());
  }
  return getCost(context, costId);
}

export async function deleteCost(context: ActorTransactionContext, costId: string): Promise<void> {
  const { db, actor, clock } = context;
  const cost = await lockCost(context, costId);

  await db.deleteFrom('departureCost').where('id', '=', costId).execute();
  await insertLedgerEntries(db, actor.company, [buildReversingEntry(cost)], clock.now());
}

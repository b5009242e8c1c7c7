import type { DepartureCost, TripCosts } from '@bus/contract';
import type { ActorContext } from '../../../context';
import type { Database } from '../../../db/schema';
import { formatTimestamp } from '../../../values/business-time';
import { REPORT_AGGREGATES } from '../../ledger/aggregates';
import { getTripRecord } from '../../trips/queries';

function selectCosts(db: Database, companyId: string) {
  return db
    .selectFrom('departureCost')
    .leftJoin('appUser as payer', 'payer.id', 'departureCost.paidByUserId')
    .selectAll('departureCost')
    .select('payer.displayName as paidByUserName')
    .where('departureCost.companyId', '=', companyId);
}

export async function getCost({ db, actor }: ActorContext, costId: string): Promise<DepartureCost> {
  const row = await selectCosts(db, actor.company.id)
    .where('departureCost.id', '=', costId)
    .executeTakeFirstOrThrow();
  return { ...row, createdAt: formatTimestamp(row.createdAt, actor.company.timezone) };
}

function getTripTotals(db: Database, companyId: string, tripId: string): Promise<TripCosts['totals']> {
  return db
    .selectFrom('ledgerEntry')
    .select(REPORT_AGGREGATES)
    .where('companyId', '=', companyId)
    .where('tripId', '=', tripId)
    .executeTakeFirstOrThrow();
}

export async function listTripCosts(
  { db, actor: { company } }: ActorContext,
  tripId: string,
): Promise<TripCosts> {
  const trip = await getTripRecord(db, company.id, tripId);
  const [rows, totals] = await Promise.all([
    selectCosts(db, company.id).where('tripId', '=', trip.id).orderBy('departureCost.id').execute(),
    getTripTotals(db, company.id, trip.id),
  ]);
  return {
    items: rows.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt, company.timezone) })),
    nextCursor: null,
    totals,
  };
}

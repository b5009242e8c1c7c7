import type { DepartureCost, TripCosts } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../../context';
import type { Database } from '../../../db/schema';
import { formatTimestamp } from '../../../values/business-time';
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

async function getNetSalesCents(db: Database, companyId: string, tripId: string): Promise<number> {
  const { netSalesCents } = await db
    .selectFrom('ledgerEntry')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('netSalesCents'))
    .where('companyId', '=', companyId)
    .where('tripId', '=', tripId)
    .where('type', 'in', ['sale', 'refund', 'transfer'])
    .executeTakeFirstOrThrow();
  return netSalesCents;
}

export async function listTripCosts(
  { db, actor: { company } }: ActorContext,
  tripId: string,
): Promise<TripCosts> {
  const trip = await getTripRecord(db, company.id, tripId);
  const [rows, netSalesCents] = await Promise.all([
    selectCosts(db, company.id).where('tripId', '=', trip.id).orderBy('departureCost.id').execute(),
    getNetSalesCents(db, company.id, trip.id),
  ]);

  const costsCents = rows.reduce((sum, row) => sum + row.amountCents, 0);
  return {
    items: rows.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt, company.timezone) })),
    nextCursor: null,
    totals: { netSalesCents, costsCents, marginCents: netSalesCents - costsCents },
  };
}

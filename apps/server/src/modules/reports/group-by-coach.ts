import type { CoachLoad, ReportFigures, ReportFilter, SalesReport } from '@bus/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { REPORT_AGGREGATES, sumFigures, ZERO_FIGURES } from '../ledger/aggregates';
import { type ReportScope, selectReportEntries } from './report-scope';

interface CoachOccupancy {
  coachNumber: string;
  tripCount: number;
  offeredSeatCount: number;
  /** A seat that is sold for half of its trip's legs counts 0.5. */
  soldSeatCount: number;
}

// Seats come from tickets, because a cancellation with a 100% fee frees seats without a ledger entry.
const TRIP_SOLD_SEAT_COUNT = sql<number | null>`
  (select sum(cardinality(ticket.seat_numbers) * ticket.leg_count)::float8
    from ticket where ticket.trip_id = trip.id and ticket.status = 'sold')
  / (select max(trip_stop.stop_index) from trip_stop where trip_stop.trip_id = trip.id)`;

function listOccupancies(db: Database, companyId: string, filter: ReportFilter): Promise<CoachOccupancy[]> {
  let query = db
    .selectFrom('trip')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .select([
      'trip.coachNumber',
      sql<number>`count(*)`.as('tripCount'),
      sql<number>`sum(cardinality(coach_layout.seat_numbers))`.as('offeredSeatCount'),
      sql<number>`coalesce(sum(${TRIP_SOLD_SEAT_COUNT}), 0)`.as('soldSeatCount'),
    ])
    .where('trip.companyId', '=', companyId)
    .where('trip.departureDate', '>=', filter.fromDate)
    .where('trip.departureDate', '<=', filter.toDate)
    .where('trip.cancelledAt', 'is', null)
    .where('trip.archivedAt', 'is', null)
    .groupBy('trip.coachNumber');
  if (filter.coachNumber !== undefined) query = query.where('trip.coachNumber', '=', filter.coachNumber);
  return query.execute();
}

function listCoachFigures(
  db: Database,
  scope: ReportScope,
  filter: ReportFilter,
): Promise<(ReportFigures & { coachNumber: string })[]> {
  return selectReportEntries(db, scope, filter)
    .innerJoin('trip', 'trip.id', 'ledgerEntry.tripId')
    .select(['trip.coachNumber', ...REPORT_AGGREGATES])
    .groupBy('trip.coachNumber')
    .execute();
}

function calculateLoad(occupancies: CoachOccupancy[]): CoachLoad {
  const sumCount = (name: 'tripCount' | 'offeredSeatCount' | 'soldSeatCount'): number =>
    occupancies.reduce((sum, occupancy) => sum + occupancy[name], 0);
  const offeredSeatCount = sumCount('offeredSeatCount');
  return {
    tripCount: sumCount('tripCount'),
    loadFactor: offeredSeatCount === 0 ? null : sumCount('soldSeatCount') / offeredSeatCount,
  };
}

/**
 * Returns a row for every coach that has entries, highest margin first. A report on every user also lists the
 * coaches that have only trips in the range, so that a coach that ran empty is visible.
 */
export async function groupByCoach(
  db: Database,
  scope: ReportScope,
  filter: ReportFilter,
): Promise<Pick<SalesReport, 'rows' | 'totals'>> {
  const [groups, occupancies] = await Promise.all([
    listCoachFigures(db, scope, filter),
    listOccupancies(db, scope.companyId, filter),
  ]);
  const figuresByCoach = new Map(groups.map((group) => [group.coachNumber, group]));
  const occupancyByCoach = new Map(occupancies.map((occupancy) => [occupancy.coachNumber, occupancy]));
  const getLoad = (coachNumbers: string[]): CoachLoad =>
    calculateLoad(coachNumbers.flatMap((coachNumber) => occupancyByCoach.get(coachNumber) ?? []));

  const listedCoaches = scope.agent === null ? [...groups, ...occupancies] : groups;
  const coachNumbers = [...new Set(listedCoaches.map((coach) => coach.coachNumber))].sort();
  const rows = coachNumbers
    .map((coachNumber) => ({
      ...(figuresByCoach.get(coachNumber) ?? ZERO_FIGURES),
      ...getLoad([coachNumber]),
      key: coachNumber,
      name: coachNumber,
    }))
    .sort((first, second) => second.marginCents - first.marginCents);
  return { rows, totals: { ...sumFigures(rows), ...getLoad(coachNumbers) } };
}

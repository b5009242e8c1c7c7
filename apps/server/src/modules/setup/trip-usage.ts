import { type BlockingRecord, MAX_OFFSET_MINUTES } from '@bus/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../../context';
import { addMinutes, formatTimestamp } from '../../values/business-time';
import { isLegOccupied } from '../trips/seat-inventory';
import { selectOpenOrigins } from '../trips/trip-offers';
import { REFERENCE_QUERY_LIMIT } from './record-in-use';

// Bounds index scans on departAt: the longest route, plus a week of delay.
const MAX_TRIP_DURATION_MINUTES = MAX_OFFSET_MINUTES + 7 * 24 * 60;

export function selectTrips({ db, actor }: ActorContext) {
  return db
    .selectFrom('trip')
    .where('trip.companyId', '=', actor.company.id)
    .where('trip.archivedAt', 'is', null);
}

export type TripQuery = ReturnType<typeof selectTrips>;

export function selectTripsById(context: ActorContext, trips: { id: string }[]) {
  const tripIds = trips.map((trip) => trip.id);
  return selectTrips(context).where((eb) => eb('trip.id', '=', eb.fn.any(eb.val(tripIds))));
}

/** Selects the trips that are not cancelled and have not passed their last stop. */
export function selectUnfinishedTrips(context: ActorContext) {
  const { db, actor, clock } = context;
  const now = clock.now();
  return selectTrips(context)
    .where('trip.departAt', '>=', addMinutes(now, -MAX_TRIP_DURATION_MINUTES))
    .where('trip.id', 'in', selectOpenOrigins(db, actor.company.id, now).select('origin.tripId'));
}

/** Takes the row lock of `lockTrip` on every selected trip, in id order. Read the trips' seats after it. */
export async function lockTrips(trips: TripQuery): Promise<void> {
  await trips.select('trip.id').orderBy('trip.id').forNoKeyUpdate('trip').execute();
}

/** True for a trip with a held, booked or sold seat. */
export function hasActiveTicket(now: Date): Expression<SqlBool> {
  return sql<SqlBool>`exists (select from seat_inventory
    where trip_id = trip.id and ticket_id is not null and ${isLegOccupied(now)})`;
}

/** True for a trip with an occupied seat that `seatNumbers` lacks. */
export function hasOccupiedSeatOutside(seatNumbers: string[], now: Date): Expression<SqlBool> {
  return sql<SqlBool>`exists (select from seat_inventory
    where trip_id = trip.id and seat_number <> all(${seatNumbers}::text[]) and ${isLegOccupied(now)})`;
}

/**
 * True for a trip whose stops can be replaced by `stopIds`: no seat is occupied,
 * and every earlier ticket, such as a cancelled one, still finds its stops on the trip.
 */
export function canReplaceStops(stopIds: string[], now: Date): Expression<SqlBool> {
  return sql<SqlBool>`(
    not exists (select from seat_inventory where trip_id = trip.id and ${isLegOccupied(now)})
    and not exists (select from ticket where trip_id = trip.id
      and not array[from_stop_id, to_stop_id, boarding_stop_id, dropping_stop_id] <@ ${stopIds}::uuid[]))`;
}

/** Lists the earliest of the selected trips, for `assertNotInUse`. */
export async function listBlockingTrips(
  { actor }: ActorContext,
  trips: TripQuery,
): Promise<BlockingRecord[]> {
  const rows = await trips
    .innerJoin('route', 'route.id', 'trip.routeId')
    .select(['trip.id', 'route.name', 'trip.departAt'])
    .orderBy('trip.departAt')
    .limit(REFERENCE_QUERY_LIMIT)
    .execute();
  return rows.map((row) => ({
    ...row,
    type: 'trip',
    departAt: formatTimestamp(row.departAt, actor.company.timezone),
  }));
}

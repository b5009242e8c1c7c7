import type { SeatMapQuery, Segment } from '@bus/contract';
import { sql, type SqlBool } from 'kysely';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';

/** True if `fare` applies to `trip`. A fare for the trip's layout replaces the fare that names no layout. */
const IS_FARE_OF_TRIP = sql<SqlBool>`fare.route_id = trip.route_id and (
  fare.layout_id = trip.layout_id
  or fare.layout_id is null and not exists (
    select from fare as layout_fare
    where (layout_fare.route_id, layout_fare.from_stop_id, layout_fare.to_stop_id, layout_fare.layout_id)
      = (fare.route_id, fare.from_stop_id, fare.to_stop_id, trip.layout_id)))`;

/**
 * A lateral subquery for the cheapest segment of `trip` that covers the trip stops `origin` and `destination`.
 * It looks fares up by the stops outside that pair, because a route of 50 stops can have 1,225 fares.
 */
export const CHEAPEST_COVERING_SEGMENT = sql<Segment & { fromStopIndex: number; toStopIndex: number }>`(
  select fare.from_stop_id, fare.to_stop_id, fare.amount_cents as fare_cents, from_stop_index, to_stop_index
  from (select array_agg(stop_id order by stop_index) as stop_ids from trip_stop where trip_id = trip.id) as stops
    join fare on fare.from_stop_id = any(stop_ids[:origin.stop_index + 1])
      and fare.to_stop_id = any(stop_ids[destination.stop_index + 1:])
    cross join lateral (
      select array_position(stop_ids, fare.from_stop_id) - 1 as from_stop_index,
        array_position(stop_ids, fare.to_stop_id) - 1 as to_stop_index) as stop_indexes
  where ${IS_FARE_OF_TRIP}
  order by fare.amount_cents, to_stop_index - from_stop_index
  limit 1)`;

/** Selects the priced segments of trips. */
export function selectSegments(db: Database) {
  return db
    .selectFrom('trip')
    .innerJoin('fare', (join) => join.on(IS_FARE_OF_TRIP))
    .innerJoin('tripStop as fromStop', (join) =>
      join.onRef('fromStop.tripId', '=', 'trip.id').onRef('fromStop.stopId', '=', 'fare.fromStopId'),
    )
    .innerJoin('tripStop as toStop', (join) =>
      join.onRef('toStop.tripId', '=', 'trip.id').onRef('toStop.stopId', '=', 'fare.toStopId'),
    )
    .select([
      'trip.id as tripId',
      'fare.fromStopId',
      'fare.toStopId',
      'fromStop.stopIndex as fromStopIndex',
      'toStop.stopIndex as toStopIndex',
      'fare.amountCents as fareCents',
    ])
    .whereRef('fromStop.stopIndex', '<', 'toStop.stopIndex');
}

export function selectSegmentFare(
  db: Database,
  { tripId, fromStopId, toStopId }: ParameterSet<SeatMapQuery & { tripId: string }>,
) {
  return selectSegments(db)
    .clearSelect()
    .select('fare.amountCents as fareCents')
    .where('trip.id', '=', tripId)
    .where('fare.fromStopId', '=', fromStopId)
    .where('fare.toStopId', '=', toStopId);
}

const fareQuery = precompileQuery(selectSegmentFare);

/** Returns the price of one seat, or null if the segment has no fare. */
export async function findFareCents(
  db: Database,
  tripId: string,
  { fromStopId, toStopId }: SeatMapQuery,
): Promise<number | null> {
  const row = await fareQuery.executeTakeFirst(db, { tripId, fromStopId, toStopId });
  return row?.fareCents ?? null;
}

export function listSegments(db: Database, tripId: string): Promise<Segment[]> {
  return selectSegments(db)
    .where('trip.id', '=', tripId)
    .orderBy('fromStopIndex')
    .orderBy('toStopIndex')
    .execute();
}

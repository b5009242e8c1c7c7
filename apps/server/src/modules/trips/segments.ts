import type { SeatMapQuery, Segment } from '@bus/contract';
import type { Database } from '../../db/schema';

/** Selects the priced segments of trips. A fare for the trip's layout replaces the fare that names no layout. */
export function selectSegments(db: Database) {
  return db
    .selectFrom('trip')
    .innerJoin('fare', 'fare.routeId', 'trip.routeId')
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
    .whereRef('fromStop.stopIndex', '<', 'toStop.stopIndex')
    .where((eb) => {
      const layoutFare = eb
        .selectFrom('fare as layoutFare')
        .select('layoutFare.id')
        .whereRef('layoutFare.routeId', '=', 'fare.routeId')
        .whereRef('layoutFare.fromStopId', '=', 'fare.fromStopId')
        .whereRef('layoutFare.toStopId', '=', 'fare.toStopId')
        .whereRef('layoutFare.layoutId', '=', 'trip.layoutId');
      return eb.or([
        eb('fare.layoutId', '=', eb.ref('trip.layoutId')),
        eb.and([eb('fare.layoutId', 'is', null), eb.not(eb.exists(layoutFare))]),
      ]);
    });
}

/** Returns the price of one seat, or null if the segment has no fare. */
export async function findFareCents(
  db: Database,
  tripId: string,
  segment: SeatMapQuery,
): Promise<number | null> {
  const row = await selectSegments(db)
    .where('trip.id', '=', tripId)
    .where('fare.fromStopId', '=', segment.fromStopId)
    .where('fare.toStopId', '=', segment.toStopId)
    .executeTakeFirst();
  return row?.fareCents ?? null;
}

export function listSegments(db: Database, tripId: string): Promise<Segment[]> {
  return selectSegments(db)
    .where('trip.id', '=', tripId)
    .orderBy('fromStopIndex')
    .orderBy('toStopIndex')
    .execute();
}

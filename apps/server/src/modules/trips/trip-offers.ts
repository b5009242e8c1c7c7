import type { TripOffer } from '@bus/contract';
import { type InferResult, sql } from 'kysely';
import type { Parameter } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { formatTimestamp } from '../../values/business-time';
import { calculateDelayMinutes, MAX_BOARDING_OVERRUN_MINUTES } from './departure-rules';
import { isLegOccupied } from './seat-inventory';
import { CHEAPEST_COVERING_SEGMENT } from './segments';

/** Selects the trip stops, as `origin`, that are still on sale. The time condition is `hasDeparted`, negated. */
export function selectOpenOrigins(db: Database, companyId: Parameter<string>, now: Parameter<Date>) {
  const maxOverrun = sql`make_interval(mins => ${sql.lit(MAX_BOARDING_OVERRUN_MINUTES)})`;
  return db
    .selectFrom('tripStop as origin')
    .innerJoin('trip', 'trip.id', 'origin.tripId')
    .where('trip.companyId', '=', companyId)
    .where('trip.cancelledAt', 'is', null)
    .where('trip.archivedAt', 'is', null)
    .where('origin.departedAt', 'is', null)
    .where('origin.expectedAt', '>=', sql<Date>`${now}::timestamptz - ${maxOverrun}`)
    .where((eb) =>
      eb.or([eb('origin.expectedAt', '>=', now), eb('origin.boardingStartedAt', 'is not', null)]),
    );
}

/** Selects each pair of an open `origin` and a later `destination`, with the cheapest segment that covers it. */
export function selectTripOffers(db: Database, companyId: Parameter<string>, now: Parameter<Date>) {
  return selectOpenOrigins(db, companyId, now)
    .innerJoin('tripStop as destination', (join) =>
      join
        .onRef('destination.tripId', '=', 'trip.id')
        .onRef('destination.stopIndex', '>', 'origin.stopIndex'),
    )
    .innerJoin('stop as originStop', 'originStop.id', 'origin.stopId')
    .innerJoin('stop as destinationStop', 'destinationStop.id', 'destination.stopId')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .crossJoinLateral(CHEAPEST_COVERING_SEGMENT.as('segment'))
    .select(['trip.id', 'trip.routeId', 'trip.coachNumber', 'coachLayout.name as coachType'])
    .select(['origin.stopId as originStopId', 'originStop.name as originName'])
    .select(['origin.scheduledAt', 'origin.expectedAt', 'origin.boardingStartedAt'])
    .select(['destination.stopId as destinationStopId', 'destinationStop.name as destinationName'])
    .select(['segment.fromStopId', 'segment.toStopId', 'segment.fareCents as minFareCents'])
    .select((eb) => [
      'destination.expectedAt as arriveAt',
      eb.fn<number>('cardinality', ['coachLayout.seatNumbers']).as('seatCount'),
      eb
        .selectFrom('seatInventory')
        .select((inner) => inner.fn.count<number>('seatInventory.seatNumber').distinct().as('count'))
        .whereRef('seatInventory.tripId', '=', 'trip.id')
        .whereRef('seatInventory.legIndex', '>=', 'segment.fromStopIndex')
        .whereRef('seatInventory.legIndex', '<', 'segment.toStopIndex')
        .where(isLegOccupied(now))
        .as('occupiedSeatCount'),
    ]);
}

type TripOfferRow = InferResult<ReturnType<typeof selectTripOffers>>[number];

export function convertToTripOffer(row: TripOfferRow, timezone: string): TripOffer {
  const { scheduledAt, expectedAt, boardingStartedAt, arriveAt, occupiedSeatCount, ...fields } = row;
  return {
    ...fields,
    departAt: formatTimestamp(expectedAt, timezone),
    arriveAt: formatTimestamp(arriveAt, timezone),
    delayMinutes: calculateDelayMinutes({ scheduledAt, expectedAt }),
    isBoarding: boardingStartedAt !== null,
    freeSeatCount: row.seatCount - (occupiedSeatCount ?? 0),
  };
}

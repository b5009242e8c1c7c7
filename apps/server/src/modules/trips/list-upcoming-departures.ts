import { addDays, type TripOffer } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import { getBusinessDate } from '../../values/business-time';
import { selectSegments } from './segments';
import { convertToTripOffer, selectOpenOrigins, selectTripOffers } from './trip-offers';

const UPCOMING_DEPARTURE_COUNT = 5;

interface Origin {
  tripId: string;
  stopIndex: number;
}

/** Lists the next sellable trip stops at the counter's stop or, for a user without a counter, first stops. */
function listNextOrigins({ db, actor }: ActorContext, now: Date): Promise<Origin[]> {
  const origins = selectOpenOrigins(db, actor.company.id, now)
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom(selectSegments(db).as('segment'))
          .select('segment.fareCents')
          .whereRef('segment.tripId', '=', 'trip.id')
          .whereRef('segment.fromStopIndex', '<=', 'origin.stopIndex')
          .whereRef('segment.toStopIndex', '>', 'origin.stopIndex')
          .limit(1)
          .as('anySegment'),
      (join) => join.onTrue(),
    )
    .select(['origin.tripId', 'origin.stopIndex'])
    .limit(UPCOMING_DEPARTURE_COUNT);

  if (actor.counter !== null) {
    return origins.where('origin.stopId', '=', actor.counter.stopId).orderBy('origin.expectedAt').execute();
  }
  return origins
    .where('origin.stopIndex', '=', 0)
    .where('trip.departureDate', '>=', addDays(getBusinessDate(now, actor.company.timezone), -1))
    .orderBy('trip.departureDate')
    .orderBy('trip.departAt')
    .execute();
}

const farthestOfferQuery = precompileQuery(
  (db, { companyId, tripId, stopIndex, now }: ParameterSet<Origin & { companyId: string; now: Date }>) =>
    selectTripOffers(db, companyId, now)
      .where('origin.tripId', '=', tripId)
      .where('origin.stopIndex', '=', stopIndex)
      .where('destinationStop.isDroppingPoint', '=', true)
      .orderBy('destination.stopIndex', 'desc')
      .limit(sql.lit(1)),
);

/** Offers each upcoming trip to its farthest dropping point that has a fare. */
export async function listUpcomingDepartures(context: ActorContext): Promise<TripOffer[]> {
  const { db, actor, clock } = context;
  const now = clock.now();
  const origins = await listNextOrigins(context, now);
  const rowsByOrigin = await Promise.all(
    origins.map((origin) => farthestOfferQuery.execute(db, { ...origin, companyId: actor.company.id, now })),
  );
  return rowsByOrigin.flat().map((row) => convertToTripOffer(row, actor.company.timezone));
}

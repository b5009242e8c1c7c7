import type { TripOffer, TripSearchQuery } from '@bus/contract';
import type { ActorContext } from '../../context';
import { createValidationError } from '../../errors';
import { getBusinessDate } from '../../values/business-time';
import { convertToTripOffer, selectTripOffers } from './trip-offers';

export async function searchTrips(
  { db, actor, clock }: ActorContext,
  query: TripSearchQuery,
): Promise<TripOffer[]> {
  const now = clock.now();
  const today = getBusinessDate(now, actor.company.timezone);
  if (query.date < today) {
    throw createValidationError('date', `${query.date} must not be before the business date (${today})`);
  }

  const rows = await selectTripOffers(db, actor.company.id, now)
    .where('origin.stopId', '=', query.originStopId)
    .where('destination.stopId', '=', query.destinationStopId)
    // Today's search includes an earlier date's trip that is delayed or still boarding.
    .where('origin.scheduledDate', query.date === today ? '<=' : '=', query.date)
    .orderBy('origin.expectedAt')
    .orderBy('trip.id')
    .execute();
  return rows.map((row) => convertToTripOffer(row, actor.company.timezone));
}

import type { TripOffer, TripSearchQuery } from '@bus/contract';
import type { ActorContext } from '../../context';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import { createValidationError } from '../../errors';
import { getBusinessDate } from '../../values/business-time';
import { convertToTripOffer, selectTripOffers } from './trip-offers';

interface SearchFilter extends TripSearchQuery {
  companyId: string;
  minDate: string;
  now: Date;
}

const searchQuery = precompileQuery((db, filter: ParameterSet<SearchFilter>) =>
  selectTripOffers(db, filter.companyId, filter.now)
    .where('origin.stopId', '=', filter.originStopId)
    .where('destination.stopId', '=', filter.destinationStopId)
    .where('origin.scheduledDate', '>=', filter.minDate)
    .where('origin.scheduledDate', '<=', filter.date)
    .orderBy('origin.expectedAt')
    .orderBy('trip.id'),
);

export async function searchTrips(
  { db, actor, clock }: ActorContext,
  query: TripSearchQuery,
): Promise<TripOffer[]> {
  const now = clock.now();
  const today = getBusinessDate(now, actor.company.timezone);
  if (query.date < today) {
    throw createValidationError('date', `${query.date} must not be before the business date (${today})`);
  }

  // Today's search includes an earlier date's trip that is delayed or still boarding.
  const minDate = query.date === today ? '-infinity' : query.date;
  const rows = await searchQuery.execute(db, { ...query, companyId: actor.company.id, minDate, now });
  return rows.map((row) => convertToTripOffer(row, actor.company.timezone));
}

import type { TripScope } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { createNotFoundError } from '../../../errors';
import { lockTrip } from '../../trips/lock-trip';
import { selectTrips } from '../trip-usage';

export interface EditableTrip {
  id: string;
  routeId: string;
  layoutId: string;
  coachNumber: string;
  departAt: Date;
}

/** Locks and returns the trip and, for `restOfSeries`, the later trips of its series that are not cancelled. */
export async function lockTripsInScope(
  context: ActorTransactionContext,
  tripId: string,
  scope: TripScope,
): Promise<EditableTrip[]> {
  const { seriesId, departAt } = await selectTrips(context)
    .select(['seriesId', 'departAt'])
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Trip', tripId));

  const trips = selectTrips(context).where((eb) => {
    const isRequestedTrip = eb('id', '=', tripId);
    if (scope === 'trip' || seriesId === null) return isRequestedTrip;
    return isRequestedTrip.or(
      eb.and([eb('seriesId', '=', seriesId), eb('departAt', '>', departAt), eb('cancelledAt', 'is', null)]),
    );
  });
  for (const { id } of await trips.select('id').orderBy('id').execute()) {
    await lockTrip(context, context.actor.company.id, id);
  }
  return trips.select(['id', 'routeId', 'layoutId', 'coachNumber', 'departAt']).orderBy('departAt').execute();
}

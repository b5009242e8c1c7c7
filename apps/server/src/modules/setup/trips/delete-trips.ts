import type { TripScope } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { archiveTrips } from '../../trips/schedule';
import { assertNotInUse } from '../record-in-use';
import { hasActiveTicket, listBlockingTrips, selectTripsById } from '../trip-usage';
import { lockTripsInScope } from './lock-trips-in-scope';

export async function deleteTrips(
  context: ActorTransactionContext,
  tripId: string,
  scope: TripScope,
): Promise<void> {
  const trips = await lockTripsInScope(context, tripId, scope);
  const now = context.clock.now();
  const ticketedTrips = selectTripsById(context, trips).where(hasActiveTicket(now));
  assertNotInUse(`Trip (${tripId})`, await listBlockingTrips(context, ticketedTrips), 'seatsTaken');

  const tripIds = trips.map((trip) => trip.id);
  await archiveTrips(context.db, tripIds, now);
}

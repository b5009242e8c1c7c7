import type { Trip } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorTransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { cancelPendingCharges } from '../payments/queries';
import { cancelUnpaidTickets } from '../tickets/trip-changes';
import { getTrip } from '../trips/get-trip';
import { notifyDisruption } from '../trips/notify-disruption';
import { markTripCancelled } from '../trips/trip-updates';
import { assertTripUnfinished, lockActiveTrip } from './trip-access';

/** A ticket of a cancelled trip is rescheduled without a surcharge, so none may still be collected. */
async function cancelPendingSurcharges(db: Database, tripId: string): Promise<void> {
  const tickets = await db
    .selectFrom('payment')
    .innerJoin('ticket', 'ticket.id', 'payment.rescheduledTicketId')
    .select('ticket.id')
    .where('payment.status', '=', sql.lit('pending'))
    .where('ticket.tripId', '=', tripId)
    .execute();
  for (const ticket of tickets) await cancelPendingCharges(db, ticket.id);
}

/** Sold tickets stay sold until each is refunded or rescheduled. */
export async function cancelTrip(
  context: ActorTransactionContext,
  tripId: string,
  reason: string,
): Promise<Trip> {
  const trip = await lockActiveTrip(context, tripId);
  const now = context.clock.now();
  assertTripUnfinished(trip, now);

  await markTripCancelled(context.db, tripId, reason, now);
  // The owners of holds and bookings are recipients only while those tickets are active.
  await notifyDisruption(context, trip, { kind: 'trip_cancelled', reason });
  await cancelUnpaidTickets(context, tripId, reason);
  await cancelPendingSurcharges(context.db, tripId);
  return getTrip(context, tripId);
}

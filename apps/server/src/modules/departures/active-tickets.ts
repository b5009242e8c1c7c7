import type { ActorContext } from '../../context';
import { selectTicketRecords } from '../tickets/queries';

/** Selects the tickets that own seats of the trip: sales, and holds and bookings that have not expired. */
export function selectActiveTickets({ db, actor, clock }: ActorContext, tripId: string) {
  return selectTicketRecords(db, actor.company.id)
    .where('ticket.tripId', '=', tripId)
    .where((eb) => eb.or([eb('ticket.status', '=', 'sold'), eb('ticket.expiresAt', '>', clock.now())]));
}

import type { Database } from '../../db/schema';
import { cancelPendingCharges } from '../payments/queries';
import { releaseSeats } from '../trips/seat-inventory';
import { insertTicketEvent, type NewTicketEvent } from './history';
import { updatePassengers } from './passengers';
import { type TicketRecord, updateTicket } from './queries';
import { transitionTicket } from './status';

/** Frees `seatNumbers`, and cancels the ticket if they are its last. It moves no money. */
export async function cancelSeats(
  db: Database,
  ticket: TicketRecord,
  seatNumbers: string[],
  cause: Omit<NewTicketEvent, 'type'>,
): Promise<void> {
  await cancelPendingCharges(db, ticket.id);
  await releaseSeats(db, { ...ticket, seatNumbers }, { wasCancelled: ticket.status !== 'held' });
  await updatePassengers(db, ticket.id, seatNumbers, { cancelledAt: cause.createdAt });

  const event: NewTicketEvent = { ...cause, type: 'cancelled', details: { ...cause.details, seatNumbers } };
  const remainingSeatNumbers = ticket.seatNumbers.filter((seatNumber) => !seatNumbers.includes(seatNumber));
  if (remainingSeatNumbers.length === 0) return transitionTicket(db, ticket, { status: 'cancelled' }, event);

  const totalFareCents =
    ticket.status === 'sold' ? ticket.totalFareCents : ticket.seatFareCents * remainingSeatNumbers.length;
  await updateTicket(db, ticket.id, { seatNumbers: remainingSeatNumbers, totalFareCents });
  await insertTicketEvent(db, ticket.id, event);
}

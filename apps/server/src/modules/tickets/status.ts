import type { TicketStatus, TripStatus } from '@bus/contract';
import type { Updateable } from 'kysely';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import type { TicketTable } from '../../db/tables/tickets';
import { AppError } from '../../errors';
import { getTripStatus } from '../trips/departure-rules';
import { insertTicketEvent, type NewTicketEvent } from './history';
import type { TicketRecord } from './queries';

const NEXT_STATUSES: Record<TicketStatus, TicketStatus[]> = {
  held: ['booked', 'sold', 'cancelled'],
  booked: ['sold', 'cancelled', 'rescheduled'],
  sold: ['cancelled', 'rescheduled'],
  cancelled: ['refunded'],
  rescheduled: [],
  refunded: [],
};

export function hasExpired(ticket: TicketRecord, now: Date): boolean {
  return ticket.expiresAt !== null && ticket.expiresAt <= now;
}

/** An expired hold or booking is cancelled, whether or not the expiry job has recorded it. */
export function getEffectiveStatus(ticket: TicketRecord, now: Date): TicketStatus {
  return hasExpired(ticket, now) ? 'cancelled' : ticket.status;
}

/** Returns the trip's status at the ticket's boarding stop. */
export function getTicketTripStatus(ticket: TicketRecord, now: Date): TripStatus {
  return getTripStatus(ticket.tripCancelledAt, ticket, now);
}

const transitionQuery = precompileQuery(
  (db, { id, ...changes }: ParameterSet<Updateable<TicketTable> & { id: string }>) =>
    db.updateTable('ticket').set(changes).where('id', '=', id),
);

/** The only function that changes a ticket's status. It records `event` in the ticket's history. */
export async function transitionTicket(
  db: Database,
  ticket: Pick<TicketRecord, 'id' | 'status'>,
  changes: Updateable<TicketTable> & { status: TicketStatus },
  event: NewTicketEvent,
): Promise<void> {
  if (!NEXT_STATUSES[ticket.status].includes(changes.status)) {
    throw new AppError(
      'INVALID_TICKET_STATUS',
      `Ticket (${ticket.id}) cannot change from ${ticket.status} to ${changes.status}`,
    );
  }
  await transitionQuery.execute(db, { expiresAt: null, ...changes, id: ticket.id });
  await insertTicketEvent(db, ticket.id, event);
}

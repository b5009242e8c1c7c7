import type { PassengerChanges, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { assertIssued, assertSeatsOnTicket } from './eligibility';
import { getTicket } from './get-ticket';
import { insertTicketEvent } from './history';
import { updatePassengers } from './passengers';
import { lockTicket } from './queries';

export async function correctPassenger(
  context: ActorTransactionContext,
  ticketId: string,
  seatNumber: string,
  changes: PassengerChanges,
): Promise<Ticket> {
  const { db, actor, clock } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const now = clock.now();
  const seatNumbers = [seatNumber];
  assertIssued(ticket, now);
  assertSeatsOnTicket(ticket, seatNumbers);

  if (Object.keys(changes).length > 0) {
    await updatePassengers(db, ticketId, seatNumbers, changes);
    await insertTicketEvent(db, ticketId, {
      type: 'passenger_corrected',
      actor,
      createdAt: now,
      details: { seatNumbers },
    });
  }
  return getTicket(context, ticketId);
}

// The ticket writes that follow a change to a trip. The caller holds the trip's lock.
import type { ActorContext } from '../../context';
import { updateTicketSeats } from '../trips/seat-inventory';
import { cancelSeats } from './cancel-seats';
import { calculateBookingExpiry } from './eligibility';
import { insertTicketEvent } from './history';
import { renamePassengerSeats, updatePassengers } from './passengers';
import { selectTicketRecords, type TicketRecord, updateTicket } from './queries';

function listUnpaidTickets({ db, actor, clock }: ActorContext, tripId: string): Promise<TicketRecord[]> {
  return selectTicketRecords(db, actor.company.id)
    .where('ticket.tripId', '=', tripId)
    .where('ticket.expiresAt', '>', clock.now())
    .execute();
}

/** Cancels the trip's holds and bookings, with their pending charges, and frees their seats. */
export async function cancelUnpaidTickets(
  context: ActorContext,
  tripId: string,
  reason: string,
): Promise<void> {
  const { db, actor, clock } = context;
  for (const ticket of await listUnpaidTickets(context, tripId)) {
    await cancelSeats(db, ticket, ticket.seatNumbers, { actor, createdAt: clock.now(), details: { reason } });
  }
}

/** Call it after the trip's expected times change. A booking that has already expired stays expired. */
export async function moveBookingExpiries(context: ActorContext, tripId: string): Promise<void> {
  const tickets = await listUnpaidTickets(context, tripId);
  for (const booking of tickets.filter((ticket) => ticket.status === 'booked')) {
    const bookingExpiry = calculateBookingExpiry(booking);
    const chargeExpiry = booking.pendingChargeExpiresAt;
    const expiresAt = chargeExpiry !== null && chargeExpiry > bookingExpiry ? chargeExpiry : bookingExpiry;
    await updateTicketSeats(context.db, booking, { status: 'booked', expiresAt });
    await updateTicket(context.db, booking.id, { expiresAt });
  }
}

/** Marks or unmarks the passengers of `seatNumbers`. A passenger who is already in that state is skipped. */
export async function setPassengersBoarded(
  { db, actor, clock }: ActorContext,
  ticket: TicketRecord,
  seatNumbers: string[],
  hasBoarded: boolean,
): Promise<void> {
  const changedSeatNumbers = seatNumbers.filter(
    (seatNumber) => ticket.boardedSeatNumbers.includes(seatNumber) !== hasBoarded,
  );
  if (changedSeatNumbers.length === 0) return;

  const now = clock.now();
  await updatePassengers(db, ticket.id, changedSeatNumbers, { boardedAt: hasBoarded ? now : null });
  await insertTicketEvent(db, ticket.id, {
    type: hasBoarded ? 'boarded' : 'boarding_undone',
    actor,
    createdAt: now,
    details: { seatNumbers: changedSeatNumbers },
  });
}

/**
 * Renames seats on the ticket and its passengers. `newSeatNumbers` maps old numbers to new ones, and may
 * contain the seats of other tickets. The caller moves the seat inventory rows.
 */
export async function renameTicketSeats(
  { db, actor, clock }: ActorContext,
  ticket: Pick<TicketRecord, 'id' | 'seatNumbers'>,
  newSeatNumbers: ReadonlyMap<string, string>,
): Promise<void> {
  const getNewSeatNumber = (seatNumber: string): string => newSeatNumbers.get(seatNumber) ?? seatNumber;
  const previousSeatNumbers = ticket.seatNumbers.filter(
    (seatNumber) => getNewSeatNumber(seatNumber) !== seatNumber,
  );
  if (previousSeatNumbers.length === 0) return;

  const seatNumbers = previousSeatNumbers.map(getNewSeatNumber);
  await updateTicket(db, ticket.id, { seatNumbers: ticket.seatNumbers.map(getNewSeatNumber) });
  await renamePassengerSeats(db, ticket.id, previousSeatNumbers, seatNumbers);
  await insertTicketEvent(db, ticket.id, {
    type: 'seat_changed',
    actor,
    createdAt: clock.now(),
    details: { previousSeatNumbers, seatNumbers },
  });
}

import { BOOKING_CUTOFF_MINUTES, MINUTE_MS, type TicketRestriction } from '@bus/contract';
import { AppError } from '../../errors';
import { addMinutes } from '../../values/business-time';
import { hasDeparted, isTripOpen } from '../trips/departure-rules';
import type { TicketRecord } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

const RESCHEDULE_CUTOFF_MINUTES = 120;

/** True for a booking that has not expired, and for a sale. */
export function isIssued(ticket: TicketRecord, now: Date): boolean {
  const status = getEffectiveStatus(ticket, now);
  return status === 'booked' || status === 'sold';
}

export function assertIssued(ticket: TicketRecord, now: Date): void {
  if (!isIssued(ticket, now)) {
    throw new AppError(
      'INVALID_TICKET_STATUS',
      `Ticket (${ticket.id}) is ${getEffectiveStatus(ticket, now)}, expected booked or sold`,
    );
  }
}

export function assertSeatsOnTicket(ticket: TicketRecord, seatNumbers: string[]): void {
  const missingSeatNumber = seatNumbers.find((seatNumber) => !ticket.seatNumbers.includes(seatNumber));
  if (missingSeatNumber !== undefined) {
    throw new AppError('SEAT_NOT_ON_TICKET', `Ticket (${ticket.id}) has no seat ${missingSeatNumber}`);
  }
}

/** True for a sold ticket whose trip was cancelled before it reached the dropping stop. */
export function isDisrupted(ticket: TicketRecord): boolean {
  if (ticket.status !== 'sold' || ticket.tripCancelledAt === null) return false;
  // The arrival time of a short journey can pass while a late coach is still boarding.
  if (!hasDeparted(ticket, ticket.tripCancelledAt)) return true;
  return ticket.droppingDepartedAt === null && ticket.tripCancelledAt <= ticket.arriveAt;
}

export function calculateMinutesUntilDeparture(ticket: TicketRecord, now: Date): number {
  return Math.max(0, Math.floor((ticket.expectedAt.getTime() - now.getTime()) / MINUTE_MS));
}

export function calculateBookingExpiry(ticket: TicketRecord): Date {
  return addMinutes(ticket.expectedAt, -BOOKING_CUTOFF_MINUTES);
}

export function isBookingOpen(ticket: TicketRecord, now: Date): boolean {
  return calculateBookingExpiry(ticket) > now;
}

export function assertBookingOpen(ticket: TicketRecord, now: Date): void {
  if (!isBookingOpen(ticket, now)) {
    throw new AppError(
      'BOOKING_CLOSED',
      `Trip (${ticket.tripId}) departs within ${BOOKING_CUTOFF_MINUTES} minutes`,
    );
  }
}

/** Returns what prevents cancelling `seatNumbers` of an issued ticket, or null. */
export function findCancelRestriction(
  ticket: TicketRecord,
  seatNumbers: string[],
  now: Date,
): 'departed' | 'boarded' | null {
  if (isDisrupted(ticket)) return null;
  if (!isTripOpen(getTicketTripStatus(ticket, now))) return 'departed';
  const hasBoarded = seatNumbers.some((seatNumber) => ticket.boardedSeatNumbers.includes(seatNumber));
  return hasBoarded ? 'boarded' : null;
}

export function listCancellableSeatNumbers(ticket: TicketRecord, now: Date): string[] {
  if (!isIssued(ticket, now)) return [];
  return ticket.seatNumbers.filter((seatNumber) => findCancelRestriction(ticket, [seatNumber], now) === null);
}

/** Returns what prevents rescheduling an issued ticket, or null. */
export function findRescheduleRestriction(ticket: TicketRecord, now: Date): TicketRestriction | null {
  if (isDisrupted(ticket)) return null;
  const cancelRestriction = findCancelRestriction(ticket, ticket.seatNumbers, now);
  if (cancelRestriction !== null) return cancelRestriction;
  if (ticket.replacedTicketIds.length > 0) return 'already_rescheduled';
  return calculateMinutesUntilDeparture(ticket, now) < RESCHEDULE_CUTOFF_MINUTES ? 'cutoff_passed' : null;
}

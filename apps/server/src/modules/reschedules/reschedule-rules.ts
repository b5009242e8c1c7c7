import type { Actor, RescheduleQuote } from '@bus/contract';
import { AppError } from '../../errors';
import { assertOwnActiveHold } from '../sales/hold-rules';
import { assertBookingOpen, findRescheduleRestriction, isDisrupted, isIssued } from '../tickets/eligibility';
import type { TicketRecord } from '../tickets/queries';
import { getTicketTripStatus } from '../tickets/status';
import { assertTripOpen } from '../trips/departure-rules';

/** An issued ticket, and the hold that is to replace it. */
export interface ReschedulePair {
  oldTicket: TicketRecord;
  newTicket: TicketRecord;
}

/** Returns why the old ticket cannot be replaced by the new one, or null. */
export function findRescheduleRefusal({ oldTicket, newTicket }: ReschedulePair, now: Date): string | null {
  if (!isIssued(oldTicket, now)) return 'not_issued';
  if (newTicket.tripId === oldTicket.tripId) return 'same_trip';
  const isSameSegment =
    newTicket.routeId === oldTicket.routeId &&
    newTicket.fromStopId === oldTicket.fromStopId &&
    newTicket.toStopId === oldTicket.toStopId;
  if (!isSameSegment) return 'different_segment';
  if (newTicket.seatNumbers.length !== oldTicket.seatNumbers.length) return 'different_seat_count';
  return findRescheduleRestriction(oldTicket, now);
}

export function assertReschedulable(pair: ReschedulePair, actor: Actor, now: Date): void {
  const { oldTicket, newTicket } = pair;
  const reason = findRescheduleRefusal(pair, now);
  if (reason !== null) {
    throw new AppError(
      'RESCHEDULE_NOT_ALLOWED',
      `Ticket (${oldTicket.id}) cannot be replaced by heldTicketId (${newTicket.id}): ${reason}`,
      { reason },
    );
  }
  assertTripOpen(newTicket.tripId, getTicketTripStatus(newTicket, now));
  assertOwnActiveHold(newTicket, actor, now);
  if (oldTicket.status === 'booked') assertBookingOpen(newTicket, now);
}

export function calculateRescheduleQuote({ oldTicket, newTicket }: ReschedulePair): RescheduleQuote {
  const oldFareCents = oldTicket.seatFareCents * oldTicket.seatNumbers.length;
  const isSurchargeWaived = isDisrupted(oldTicket) && newTicket.totalFareCents > oldFareCents;
  const newFareCents = isSurchargeWaived ? oldFareCents : newTicket.totalFareCents;
  const differenceCents = oldTicket.status === 'sold' ? newFareCents - oldFareCents : 0;
  return { oldFareCents, newFareCents, differenceCents, isSurchargeWaived };
}

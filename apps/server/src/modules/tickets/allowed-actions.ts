import type { TicketAction } from '@bus/contract';
import type { ActorContext } from '../../context';
import { hasPermission } from '../identity/actor';
import { isTripOpen } from '../trips/departure-rules';
import {
  findRescheduleRestriction,
  isBookingOpen,
  isIssued,
  listCancellableSeatNumbers,
} from './eligibility';
import type { TicketRecord } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

export function listAllowedActions(
  { actor, paymentGateways }: ActorContext,
  ticket: TicketRecord,
  now: Date,
): TicketAction[] {
  const gateway = paymentGateways.get(actor.company.code);
  const status = getEffectiveStatus(ticket, now);
  const isOpen = isTripOpen(getTicketTripStatus(ticket, now));
  const isSeller = hasPermission(actor, 'tickets.sell');
  const isOwnHold = isSeller && status === 'held' && ticket.agentId === actor.user.id;
  const canSell = isOpen && (isOwnHold || (isSeller && status === 'booked'));

  const actions: TicketAction[] = [];
  if (canSell) actions.push('sell');
  if (canSell && gateway !== undefined) actions.push('charge');
  if (canSell && gateway?.chargeScannedCode !== undefined) actions.push('chargeScannedCode');
  if (isOwnHold && isOpen && isBookingOpen(ticket, now)) actions.push('book');
  if (isOwnHold) actions.push('release');
  if (!isIssued(ticket, now)) return actions;

  const canCancel =
    hasPermission(actor, 'tickets.cancel') && listCancellableSeatNumbers(ticket, now).length > 0;
  // A reschedule starts with a hold, which needs tickets.sell.
  const canReschedule =
    isSeller && hasPermission(actor, 'tickets.reschedule') && findRescheduleRestriction(ticket, now) === null;
  if (hasPermission(actor, 'tickets.print')) actions.push('print');
  if (canCancel) actions.push('cancel');
  if (canCancel && status === 'sold') actions.push('refund');
  if (canReschedule) actions.push('reschedule');
  if (isSeller && isOpen) actions.push('changeSeat');
  if (isSeller) actions.push('editPassenger');
  return actions;
}

import { getTicket, requestCancellation, requestPayout, requestRefund } from '../../factories/tickets';
import * as rules from './model';
import { expectDecision, pickClient, pickItem, pickTicket } from './steps';

const PAYOUT_REFERENCE = 'PAYOUT-1';

function canCancel(model, ticket, client) {
  const hasAccess = rules.isIssued(model, ticket) || rules.isOwnHold(model, ticket, client.user.id);
  return hasAccess && (rules.isOnSale(model, ticket) || rules.isDisrupted(ticket));
}

function isDue(refund) {
  return refund.status === 'due';
}

function recordPayout(model, refund, client, method) {
  refund.status = 'paid';
  rules.recordMoney(model, { userId: client.user.id, method, amountCents: -refund.amountCents });
}

export async function cancelTicket(model, system, step) {
  const ticket = pickTicket(model, step, (candidate) => rules.isIssued(model, candidate));
  if (ticket === undefined) return;
  const client = pickClient(system, step, ticket);
  const seatNumbers = ticket.seatNumbers.slice(0, step.seatCount);
  const request = requestCancellation(client, ticket, { seatNumbers });
  if (!(await expectDecision(canCancel(model, ticket, client), request))) return;

  rules.cancelSeats(model, ticket, seatNumbers);
  return ticket.status === 'cancelled' ? 'cancellation' : 'partial cancellation';
}

export async function refundTicket(model, system, step) {
  const ticket = pickTicket(model, { ...step, isUnfiltered: false }, ({ status }) => status === 'sold');
  if (ticket === undefined) return;
  const client = pickClient(system, step);
  const seatNumbers = ticket.seatNumbers.slice(0, step.seatCount);
  const [method] = Object.entries(ticket.refundableCentsByMethod).find(([, amountCents]) => amountCents > 0);
  const request = requestRefund(client, ticket, { seatNumbers, method, reference: PAYOUT_REFERENCE });
  if (!(await expectDecision(canCancel(model, ticket, client), request))) return;

  const isCashSubstitute = client === system.company.supervisor && method === 'cash';
  const refunds = rules.cancelSeats(model, ticket, seatNumbers);
  for (const refund of refunds) {
    if (refund.method === method || isCashSubstitute) recordPayout(model, refund, client, method);
  }
  if (refunds.length === 0) return;
  return ticket.trip.cancelledAt === null ? 'refund with a fee' : 'refund on a cancelled trip';
}

export async function payRefund(model, system, step) {
  const isCandidate = (refund) => step.isUnfiltered || isDue(refund);
  const tickets = model.tickets.filter(({ refunds }) => refunds.some(isCandidate));
  const ticket = pickItem(tickets, step.targetIndex);
  if (ticket === undefined) return;
  const client = pickClient(system, step);
  const refundIndex = ticket.refunds.findIndex(isCandidate);
  const refund = ticket.refunds[refundIndex];
  const storedRefund = (await getTicket(client, ticket)).refunds[refundIndex];
  const request = requestPayout(client, storedRefund, { method: refund.method, reference: PAYOUT_REFERENCE });
  if (!(await expectDecision(isDue(refund), request))) return;

  recordPayout(model, refund, client, refund.method);
  return 'payout of a due refund';
}

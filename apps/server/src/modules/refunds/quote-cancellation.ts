import type { Actor, CancellationQuote, CancellationQuoteInput, FeeBand } from '@bus/contract';
import type { ActorContext } from '../../context';
import type { Database } from '../../db/schema';
import { AppError } from '../../errors';
import { calculatePercentage } from '../../values/percentage';
import { listCancelRules } from '../catalog/cancel-rules';
import { requirePermission } from '../identity/actor';
import {
  exceedsRefundLimit,
  listPayoutMethods,
  type RefundPart,
  sumAmountCents,
} from '../payments/refund-rules';
import { listFeeBands } from '../tickets/cancellation-fee';
import {
  assertIssued,
  assertSeatsOnTicket,
  calculateMinutesUntilDeparture,
  findCancelRestriction,
  isDisrupted,
} from '../tickets/eligibility';
import { getTicketRecord, type TicketRecord } from '../tickets/queries';
import { getEffectiveStatus } from '../tickets/status';
import { planRefund, type RefundPlan } from './refund-plan';

type Cancellation = CancellationQuote & RefundPlan;

function assertCancellable(ticket: TicketRecord, seatNumbers: string[], actor: Actor, now: Date): void {
  const isOwnHold = getEffectiveStatus(ticket, now) === 'held' && ticket.agentId === actor.user.id;
  if (!isOwnHold) assertIssued(ticket, now);
  assertSeatsOnTicket(ticket, seatNumbers);

  const restriction = findCancelRestriction(ticket, seatNumbers, now);
  if (restriction === 'departed') {
    throw new AppError('TRIP_DEPARTED', `Trip (${ticket.tripId}) has departed from the boarding stop`);
  }
  if (restriction === 'boarded') {
    throw new AppError(
      'PASSENGER_BOARDED',
      `A passenger of seatNumbers (${seatNumbers.join(', ')}) has boarded`,
    );
  }
}

async function listTicketFeeBands(db: Database, ticket: TicketRecord, now: Date): Promise<FeeBand[]> {
  if (ticket.status !== 'sold' || isDisrupted(ticket)) return [];
  return listFeeBands(
    await listCancelRules(db, ticket.companyId),
    calculateMinutesUntilDeparture(ticket, now),
  );
}

function listPayoutOptions(actor: Actor, parts: RefundPart[]): CancellationQuote['payoutOptions'] {
  const methods = new Set(parts.flatMap((part) => listPayoutMethods(actor, part.method)));
  return [...methods].map((method) => ({
    method,
    amountCents: sumAmountCents(
      parts.filter((part) => listPayoutMethods(actor, part.method).includes(method)),
    ),
  }));
}

/** Validates the cancellation of some or all of the ticket's seats, and calculates its fee and refund. */
export async function planCancellation(
  { db, actor }: ActorContext,
  ticket: TicketRecord,
  { seatNumbers = ticket.seatNumbers, isFeeWaived = false }: CancellationQuoteInput,
  now: Date,
): Promise<Cancellation> {
  if (isFeeWaived) requirePermission(actor, 'refunds.approve');
  assertCancellable(ticket, seatNumbers, actor, now);

  const feeBands = await listTicketFeeBands(db, ticket, now);
  const feePercent = isFeeWaived ? 0 : (feeBands.find((band) => band.isCurrent)?.feePercent ?? 0);
  const paidCents = ticket.status === 'sold' ? ticket.seatFareCents * seatNumbers.length : 0;
  const feeCents = calculatePercentage(paidCents, feePercent / 100, actor.company.currency);
  const refundCents = paidCents - feeCents;
  const plan = await planRefund(db, ticket, refundCents);
  return {
    ...plan,
    seatNumbers,
    minutesUntilDeparture: calculateMinutesUntilDeparture(ticket, now),
    feeBands,
    paidCents,
    feePercent,
    feeCents,
    refundCents,
    requiresApproval: exceedsRefundLimit(actor, plan.cumulativeCents),
    payoutOptions: listPayoutOptions(actor, plan.parts),
  };
}

export function quoteCancellation(
  context: ActorContext,
  ticketId: string,
  input: CancellationQuoteInput,
): Promise<CancellationQuote> {
  // A quote takes no lock, so one snapshot keeps the ticket consistent with its refunds.
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const ticket = await getTicketRecord(db, context.actor.company.id, ticketId);
      return planCancellation({ ...context, db }, ticket, input, context.clock.now());
    });
}

export function assertQuoteUnchanged(
  field: string,
  expectedCents: number | undefined,
  actualCents: number,
): void {
  if (expectedCents !== undefined && expectedCents !== actualCents) {
    throw new AppError(
      'QUOTE_CHANGED',
      `${field} (${expectedCents}) differs from the amount (${actualCents})`,
    );
  }
}

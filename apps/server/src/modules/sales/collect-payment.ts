import { CHARGE_DURATION_MINUTES, isChargeRequest, type PaymentInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { createValidationError } from '../../errors';
import { addMinutes, getBusinessDate } from '../../values/business-time';
import { requireCounter } from '../identity/actor';
import { cancelPendingCharges, insertPayment, type PaymentRecord } from '../payments/queries';
import { insertTicketEvent } from '../tickets/history';
import { type TicketRecord, updateTicket } from '../tickets/queries';
import { updateTicketSeats } from '../trips/seat-inventory';

interface PaymentRequest extends PaymentInput {
  amountCents: number;
  rescheduledTicketId: string | null;
}

async function extendExpiry(db: Database, ticket: TicketRecord, minExpiresAt: Date): Promise<void> {
  if (ticket.expiresAt !== null && ticket.expiresAt >= minExpiresAt) return;
  const status = ticket.status === 'held' ? 'held' : 'booked';
  await updateTicketSeats(db, ticket, { status, expiresAt: minExpiresAt });
  await updateTicket(db, ticket.id, { expiresAt: minExpiresAt });
}

/**
 * Records a payment for a hold or booking, in place of its pending charge.
 * The result is paid, except for QR without a reference, which becomes a pending charge.
 */
export async function collectPayment(
  { db, actor, paymentGateways }: ActorTransactionContext,
  ticket: TicketRecord,
  request: PaymentRequest,
  now: Date,
): Promise<PaymentRecord> {
  const payment = {
    ...request,
    reference: request.method === 'cash' ? null : request.reference,
    companyId: actor.company.id,
    ticketId: ticket.id,
    userId: actor.user.id,
    counterId: requireCounter(actor).id,
    businessDate: getBusinessDate(now, actor.company.timezone),
    createdAt: now,
  };
  if (ticket.pendingChargeExpiresAt !== null) await cancelPendingCharges(db, ticket.id);

  const isGatewayCharge = isChargeRequest(request) && request.amountCents > 0;
  if (!isGatewayCharge) return insertPayment(db, { ...payment, status: 'paid' });

  if (!paymentGateways.has(actor.company.code)) {
    throw createValidationError(
      'payment.reference',
      'is required, because the company has no payment gateway',
    );
  }
  const expiresAt = addMinutes(now, CHARGE_DURATION_MINUTES);
  const details = { amountCents: request.amountCents };
  await extendExpiry(db, ticket, expiresAt);
  await insertTicketEvent(db, ticket.id, { type: 'charge_started', actor, createdAt: now, details });
  return insertPayment(db, { ...payment, status: 'pending', isGatewayCharge, expiresAt });
}

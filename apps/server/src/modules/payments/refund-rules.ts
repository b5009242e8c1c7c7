import type { Actor, PaymentMethod } from '@bus/contract';
import { hasPermission } from '../identity/actor';

export interface RefundPart {
  paymentId: string;
  method: PaymentMethod;
  amountCents: number;
}

export function sumAmountCents(items: { amountCents: number }[]): number {
  return items.reduce((totalCents, item) => totalCents + item.amountCents, 0);
}

export function exceedsRefundLimit(actor: Actor, cumulativeCents: number): boolean {
  return !hasPermission(actor, 'refunds.approve') && cumulativeCents > actor.user.refundLimitCents;
}

/** A refund goes back by the method of its payment. A user who can approve refunds can also pay it in cash. */
export function listPayoutMethods(actor: Actor, originalMethod: PaymentMethod): PaymentMethod[] {
  const canSubstituteCash = originalMethod !== 'cash' && hasPermission(actor, 'refunds.approve');
  return canSubstituteCash ? [originalMethod, 'cash'] : [originalMethod];
}

/**
 * Splits `refundCents` into one part for each method, in the order of `payments`.
 * Together with `earlierRefunds`, no method returns more than it received.
 */
export function allocateRefund(
  refundCents: number,
  payments: RefundPart[],
  earlierRefunds: RefundPart[],
): RefundPart[] {
  const parts: RefundPart[] = [];
  for (const { paymentId, method } of payments) {
    const sumByMethod = (items: RefundPart[]): number =>
      sumAmountCents(items.filter((item) => item.method === method));
    const availableCents = sumByMethod(payments) - sumByMethod(earlierRefunds) - sumByMethod(parts);
    const amountCents = Math.min(availableCents, refundCents - sumAmountCents(parts));
    if (amountCents > 0) parts.push({ paymentId, method, amountCents });
  }
  if (sumAmountCents(parts) !== refundCents) {
    throw new Error(`refundCents (${refundCents}) exceeds the refundable total (${sumAmountCents(parts)})`);
  }
  return parts;
}

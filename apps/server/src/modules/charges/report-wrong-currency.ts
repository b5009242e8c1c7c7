import type { ActorTransactionContext } from '../../context';
import type { Charge } from '../../services/payment-gateway';
import { notifyUsers } from '../notifications/notify-users';
import { insertTicketEvent } from '../tickets/history';
import type { LockedCharge } from './lock-charge';

/**
 * The ledger holds only the company's currency, so staff must return this payment at the gateway.
 * The history event marks the charge as reported, which makes a repeated callback change nothing.
 */
export async function reportWrongCurrency(
  context: ActorTransactionContext,
  { payment, ticket, now }: LockedCharge,
  { amountCents, currency, reference }: Charge,
): Promise<void> {
  const { id: ticketId, pnr } = ticket;
  const details = { reference };
  const earlierEvent = await context.db
    .selectFrom('ticketEvent')
    .select('id')
    .where('ticketId', '=', ticketId)
    .where('type', '=', 'wrong_currency_paid')
    .where('details', '=', details)
    .executeTakeFirst();
  if (earlierEvent !== undefined) return;

  await insertTicketEvent(context.db, ticketId, {
    type: 'wrong_currency_paid',
    actor: null,
    createdAt: now,
    details,
  });
  await notifyUsers(
    context,
    ticket.companyId,
    { kind: 'wrong_currency_payment', ticketId, pnr, amountCents, currency, reference },
    { userIds: [payment.userId], permission: 'refunds.approve' },
  );
}

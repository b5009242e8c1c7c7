import type { TransactionContext } from '../../context';
import { getPaymentRecord, type PaymentRecord } from '../payments/queries';
import { lockReschedulePair } from '../reschedules/reschedule-pair';
import { lockTicket, type TicketRecord } from '../tickets/queries';

/** A charge with its tickets, read under their trips' locks. */
export interface LockedCharge {
  payment: PaymentRecord;
  ticket: TicketRecord;
  /** The ticket that `ticket` replaces if the charge is a fare difference. */
  oldTicket: TicketRecord | null;
  now: Date;
}

export async function lockCharge(
  context: TransactionContext,
  { id, companyId, ticketId, rescheduledTicketId }: PaymentRecord,
): Promise<LockedCharge> {
  const { oldTicket, newTicket: ticket } =
    rescheduledTicketId === null
      ? { oldTicket: null, newTicket: await lockTicket(context, companyId, ticketId) }
      : await lockReschedulePair(context, companyId, rescheduledTicketId, ticketId);
  const payment = await getPaymentRecord(context.db, companyId, id);
  return { payment, ticket, oldTicket, now: context.clock.now() };
}

import type { TransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { getTicketRecord } from '../tickets/queries';
import { lockTrip } from '../trips/lock-trip';
import type { ReschedulePair } from './reschedule-rules';

export async function getReschedulePair(
  db: Database,
  companyId: string,
  oldTicketId: string,
  newTicketId: string,
): Promise<ReschedulePair> {
  return {
    oldTicket: await getTicketRecord(db, companyId, oldTicketId),
    newTicket: await getTicketRecord(db, companyId, newTicketId),
  };
}

/** Locks both trips, then reads both tickets. Read the clock after this call. */
export async function lockReschedulePair(
  context: TransactionContext,
  companyId: string,
  oldTicketId: string,
  newTicketId: string,
): Promise<ReschedulePair> {
  const { oldTicket, newTicket } = await getReschedulePair(context.db, companyId, oldTicketId, newTicketId);
  // Lock in id order to prevent a deadlock between concurrent reschedules in opposite directions.
  for (const tripId of [oldTicket.tripId, newTicket.tripId].sort())
    await lockTrip(context, companyId, tripId);
  return getReschedulePair(context.db, companyId, oldTicketId, newTicketId);
}

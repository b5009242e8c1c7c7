import type { Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { cancelPendingCharges } from '../payments/queries';
import { getTicket } from '../tickets/get-ticket';
import { lockTicket } from '../tickets/queries';
import { transitionTicket } from '../tickets/status';
import { releaseSeats } from '../trips/seat-inventory';
import { assertOwnActiveHold } from './hold-rules';

export async function releaseHold(context: ActorTransactionContext, ticketId: string): Promise<Ticket> {
  const { db, actor, clock } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const now = clock.now();
  assertOwnActiveHold(ticket, actor, now);

  await cancelPendingCharges(db, ticketId);
  await releaseSeats(db, ticket, { wasCancelled: false });
  await transitionTicket(db, ticket, { status: 'cancelled' }, { type: 'released', actor, createdAt: now });
  return getTicket(context, ticketId);
}

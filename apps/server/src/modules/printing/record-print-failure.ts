import type { PrintFailureInput } from '@bus/contract';
import type { ActorContext } from '../../context';
import { requirePermission } from '../identity/actor';
import { getTicket } from '../tickets/get-ticket';
import { insertTicketEvent } from '../tickets/history';

export async function recordPrintFailure(context: ActorContext, input: PrintFailureInput): Promise<void> {
  const { db, actor, clock, analytics } = context;
  if (input.ticketId !== undefined) {
    requirePermission(actor, 'tickets.print');
    const ticket = await getTicket(context, input.ticketId);
    await insertTicketEvent(db, ticket.id, { type: 'print_failed', actor, createdAt: clock.now() });
  }
  analytics?.trackEvent({
    name: 'print_failed',
    companyId: actor.company.id,
    userId: actor.user.id,
    reason: input.reason,
    printerKind: input.printerKind,
  });
}

import type { Actor } from '@bus/contract';
import { AppError } from '../../errors';
import type { TicketRecord } from '../tickets/queries';
import { getEffectiveStatus } from '../tickets/status';

/** Asserts that `ticket` is a hold that has not expired and that `actor` owns. */
export function assertOwnActiveHold(ticket: TicketRecord, actor: Actor, now: Date): void {
  const status = getEffectiveStatus(ticket, now);
  if (status === 'cancelled' && ticket.soldAt === null) {
    throw new AppError('HOLD_EXPIRED', `Ticket (${ticket.id}) has expired or was released`);
  }
  if (status !== 'held')
    throw new AppError('INVALID_TICKET_STATUS', `Ticket (${ticket.id}) is ${status}, expected held`);
  if (ticket.agentId !== actor.user.id)
    throw new AppError('PERMISSION_DENIED', `Ticket (${ticket.id}) is held by another user`);
}

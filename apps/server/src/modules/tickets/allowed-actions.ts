import type { Actor, TicketAction } from '@bus/contract';
import { hasPermission } from '../identity/actor';
import { isTripOpen } from '../trips/departure-rules';
import type { TicketRecord } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

export function listAllowedActions(ticket: TicketRecord, actor: Actor, now: Date): TicketAction[] {
  const status = getEffectiveStatus(ticket, now);
  const isOwnHold =
    status === 'held' && ticket.agentId === actor.user.id && hasPermission(actor, 'tickets.sell');
  const isIssued = status === 'booked' || status === 'sold';

  const actions: TicketAction[] = [];
  if (isOwnHold && isTripOpen(getTicketTripStatus(ticket, now))) actions.push('sell');
  if (isOwnHold) actions.push('release');
  if (isIssued && hasPermission(actor, 'tickets.print')) actions.push('print');
  return actions;
}

import type { SellInput, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { getBusinessDate } from '../../values/business-time';
import { calculatePercentage } from '../../values/percentage';
import { requireCounter } from '../identity/actor';
import { insertLedgerEntries, type NewLedgerEntry } from '../ledger/entries';
import { insertPayment } from '../payments/queries';
import { getTicket } from '../tickets/get-ticket';
import { insertPassengers } from '../tickets/passengers';
import { lockTicket } from '../tickets/queries';
import { getTicketTripStatus, transitionTicket } from '../tickets/status';
import { assertTripOpen } from '../trips/departure-rules';
import { updateTicketSeats } from '../trips/seat-inventory';
import { assertOwnActiveHold } from './hold-rules';

export async function sellTicket(
  context: ActorTransactionContext,
  ticketId: string,
  input: SellInput,
): Promise<Ticket> {
  const { db, actor, clock } = context;
  const { company, user } = actor;
  const counter = requireCounter(actor);

  const ticket = await lockTicket(context, company.id, ticketId);
  const now = clock.now();
  assertOwnActiveHold(ticket, actor, now);
  assertTripOpen(ticket.tripId, getTicketTripStatus(ticket, now));

  await updateTicketSeats(db, ticket, { status: 'sold', expiresAt: null });
  await insertPassengers(db, ticket, input.passengers);
  await transitionTicket(
    db,
    ticket,
    {
      status: 'sold',
      soldAt: now,
      agentId: user.id,
      counterId: counter.id,
      commissionRate: user.commissionRate,
    },
    { type: 'sold', actor, createdAt: now },
  );

  const { method } = input.payment;
  const amountCents = ticket.totalFareCents;
  const attribution = { ticketId, userId: user.id, counterId: counter.id };
  const paymentId = await insertPayment(db, {
    ...attribution,
    companyId: company.id,
    method,
    status: 'paid',
    amountCents,
    businessDate: getBusinessDate(now, company.timezone),
    createdAt: now,
  });
  const commissionCents = calculatePercentage(amountCents, user.commissionRate, company.currency);
  const entries: NewLedgerEntry[] = [
    {
      ...attribution,
      tripId: ticket.tripId,
      type: 'sale',
      amountCents,
      method,
      paymentId,
      seatCount: ticket.seatNumbers.length,
    },
    { ...attribution, tripId: ticket.tripId, type: 'commission', amountCents: commissionCents },
  ];
  await insertLedgerEntries(db, company, entries, now);
  return getTicket(context, ticketId);
}

import type { Ticket } from '@bus/contract';
import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import { type Parameter, type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';
import { formatTimestamp } from '../../values/business-time';
import { convertToPayment } from '../payments/queries';
import { convertToRefund } from '../payments/refund-queries';
import { calculateDelayMinutes } from '../trips/departure-rules';
import { listAllowedActions } from './allowed-actions';
import { findRescheduleRestriction, isDisrupted, isIssued, listCancellableSeatNumbers } from './eligibility';
import { selectTicketRecords } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

function selectTicketDetails(db: Database, companyId: Parameter<string>) {
  return selectTicketRecords(db, companyId)
    .innerJoin('stop as boardingStop', 'boardingStop.id', 'ticket.boardingStopId')
    .innerJoin('stop as droppingStop', 'droppingStop.id', 'ticket.droppingStopId')
    .innerJoin('route', 'route.id', 'trip.routeId')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .select(['route.name as routeName', 'coachLayout.name as coachType', 'trip.coachNumber'])
    .select(['boardingStop.name as boardingStopName', 'droppingStop.name as droppingStopName'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('passenger')
          .select(['seatNumber', 'passenger.name', 'phone', 'gender', 'idNumber'])
          .select((inner) => [
            inner('passenger.cancelledAt', 'is not', null).$castTo<boolean>().as('isCancelled'),
            inner('passenger.boardedAt', 'is not', null).$castTo<boolean>().as('hasBoarded'),
          ])
          .whereRef('passenger.ticketId', '=', 'ticket.id')
          .orderBy('passengerIndex'),
      ).as('passengers'),
      jsonArrayFrom(
        eb
          .selectFrom('payment')
          .selectAll('payment')
          .whereRef('payment.ticketId', '=', 'ticket.id')
          .orderBy('payment.id'),
      ).as('payments'),
      jsonArrayFrom(
        eb
          .selectFrom('refund')
          .selectAll('refund')
          .whereRef('refund.ticketId', '=', 'ticket.id')
          .orderBy('refund.id'),
      ).as('refunds'),
      jsonArrayFrom(
        eb
          .selectFrom('ticketEvent')
          .leftJoin('appUser', 'appUser.id', 'ticketEvent.userId')
          .leftJoin('counter', 'counter.id', 'ticketEvent.counterId')
          .select([
            'type',
            'details',
            'displayName as userName',
            'counter.name as counterName',
            'ticketEvent.createdAt',
          ])
          .whereRef('ticketEvent.ticketId', '=', 'ticket.id')
          .orderBy('ticketEvent.id'),
      ).as('history'),
    ]);
}

type TicketDetailRow = InferResult<ReturnType<typeof selectTicketDetails>>[number];

function convertToTicket(context: ActorContext, row: TicketDetailRow): Ticket {
  const { actor, clock } = context;
  const now = clock.now();
  const { timezone } = actor.company;
  // The response schema removes the row's other columns.
  return {
    ...row,
    status: getEffectiveStatus(row, now),
    tripStatus: getTicketTripStatus(row, now),
    departAt: formatTimestamp(row.expectedAt, timezone),
    arriveAt: formatTimestamp(row.arriveAt, timezone),
    delayMinutes: calculateDelayMinutes(row),
    expiresAt: row.expiresAt && formatTimestamp(row.expiresAt, timezone),
    replacesTicketId: row.replacedTicketIds.at(-1) ?? null,
    cancellableSeatNumbers: listCancellableSeatNumbers(row, now),
    isDisrupted: isDisrupted(row),
    restriction: isIssued(row, now) ? findRescheduleRestriction(row, now) : null,
    payments: row.payments.map((payment) => convertToPayment(payment, timezone)),
    refunds: row.refunds.map((refund) => convertToRefund(refund, actor)),
    history: row.history.map((event) => ({
      ...event,
      createdAt: formatTimestamp(event.createdAt, timezone),
    })),
    allowedActions: listAllowedActions(context, row, now),
  };
}

const ticketDetailQuery = precompileQuery(
  (db, { companyId, ticketId }: ParameterSet<{ companyId: string; ticketId: string }>) =>
    selectTicketDetails(db, companyId).where('ticket.id', '=', ticketId),
);

export async function getTicket(context: ActorContext, ticketId: string): Promise<Ticket> {
  const companyId = context.actor.company.id;
  const row = await ticketDetailQuery.executeTakeFirst(context.db, { companyId, ticketId });
  if (row === undefined) throw createNotFoundError('Ticket', ticketId);
  return convertToTicket(context, row);
}

/** Omits each of `ticketIds` that is not a ticket of the actor's company. */
export async function listTicketsById(context: ActorContext, ticketIds: string[]): Promise<Ticket[]> {
  const rows = await selectTicketDetails(context.db, context.actor.company.id)
    .where('ticket.id', '=', sql<string>`any(${ticketIds}::uuid[])`)
    .execute();
  return rows.map((row) => convertToTicket(context, row));
}

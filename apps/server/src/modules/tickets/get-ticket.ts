import type { Ticket } from '@bus/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';
import { formatTimestamp } from '../../values/business-time';
import { calculateDelayMinutes } from '../trips/departure-rules';
import { listAllowedActions } from './allowed-actions';
import { selectTicketRecords } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

function selectTicketDetails(db: Database, companyId: string) {
  return selectTicketRecords(db, companyId)
    .innerJoin('tripStop as dropping', (join) =>
      join
        .onRef('dropping.tripId', '=', 'ticket.tripId')
        .onRef('dropping.stopId', '=', 'ticket.droppingStopId'),
    )
    .innerJoin('stop as boardingStop', 'boardingStop.id', 'ticket.boardingStopId')
    .innerJoin('stop as droppingStop', 'droppingStop.id', 'ticket.droppingStopId')
    .innerJoin('route', 'route.id', 'trip.routeId')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .select(['trip.routeId', 'route.name as routeName', 'coachLayout.name as coachType', 'trip.coachNumber'])
    .select(['boardingStop.name as boardingStopName', 'droppingStop.name as droppingStopName'])
    .select((eb) => [
      'dropping.expectedAt as arriveAt',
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
          .select(['payment.id', 'method', 'payment.status', 'amountCents', 'reference', 'payment.createdAt'])
          .whereRef('payment.ticketId', '=', 'ticket.id')
          .orderBy('payment.id'),
      ).as('payments'),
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

export async function getTicket({ db, actor, clock }: ActorContext, ticketId: string): Promise<Ticket> {
  const row = await selectTicketDetails(db, actor.company.id)
    .where('ticket.id', '=', ticketId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Ticket', ticketId));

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
    payments: row.payments.map((payment) => ({
      ...payment,
      createdAt: formatTimestamp(payment.createdAt, timezone),
    })),
    history: row.history.map((event) => ({
      ...event,
      createdAt: formatTimestamp(event.createdAt, timezone),
    })),
    allowedActions: listAllowedActions(row, actor, now),
  };
}

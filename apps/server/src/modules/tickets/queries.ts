import { randomInt } from 'node:crypto';
import { PNR_ALPHABET, PNR_LENGTH } from '@bus/contract';
import { type InferResult, type Insertable, sql, type Updateable } from 'kysely';
import type { TransactionContext } from '../../context';
import { type Parameter, type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import type { TicketTable } from '../../db/tables/tickets';
import { createNotFoundError } from '../../errors';
import { lockTripOfTicket } from '../trips/lock-trip';

// Selected with the ticket, so that a sale needs no further statement to read them.
const DERIVED_COLUMNS = [
  sql<Date | null>`(select payment.expires_at from payment
    where payment.ticket_id = ticket.id and payment.status = 'pending')`.as('pendingChargeExpiresAt'),
  sql<boolean>`exists (select from passenger where passenger.ticket_id = ticket.id)`.as('hasPassengers'),
  sql<string[]>`array(select passenger.seat_number from passenger where passenger.ticket_id = ticket.id
    and passenger.boarded_at is not null and passenger.cancelled_at is null)`.as('boardedSeatNumbers'),
] as const;

/** Selects tickets with the departure state of their boarding stop, which decides every deadline. */
export function selectTicketRecords(db: Database, companyId: Parameter<string>) {
  return db
    .selectFrom('ticket')
    .innerJoin('trip', 'trip.id', 'ticket.tripId')
    .innerJoin('tripStop as boarding', (join) =>
      join
        .onRef('boarding.tripId', '=', 'ticket.tripId')
        .onRef('boarding.stopId', '=', 'ticket.boardingStopId'),
    )
    .innerJoin('tripStop as dropping', (join) =>
      join
        .onRef('dropping.tripId', '=', 'ticket.tripId')
        .onRef('dropping.stopId', '=', 'ticket.droppingStopId'),
    )
    .selectAll('ticket')
    .select(DERIVED_COLUMNS)
    .select([
      'boarding.scheduledAt',
      'boarding.expectedAt',
      'boarding.boardingStartedAt',
      'boarding.departedAt',
      'dropping.expectedAt as arriveAt',
      'dropping.departedAt as droppingDepartedAt',
    ])
    .select(['trip.routeId', 'trip.cancelledAt as tripCancelledAt'])
    .where('ticket.companyId', '=', companyId);
}

export type TicketRecord = InferResult<ReturnType<typeof selectTicketRecords>>[number];

const ticketRecordQuery = precompileQuery(
  (db, { companyId, ticketId }: ParameterSet<{ companyId: string; ticketId: string }>) =>
    selectTicketRecords(db, companyId).where('ticket.id', '=', ticketId),
);

export async function getTicketRecord(
  db: Database,
  companyId: string,
  ticketId: string,
): Promise<TicketRecord> {
  const ticket = await ticketRecordQuery.executeTakeFirst(db, { companyId, ticketId });
  if (ticket === undefined) throw createNotFoundError('Ticket', ticketId);
  return ticket;
}

/** Locks the ticket's trip, then reads the ticket. Read the clock after this call. */
export async function lockTicket(
  context: TransactionContext,
  companyId: string,
  ticketId: string,
): Promise<TicketRecord> {
  await lockTripOfTicket(context, companyId, ticketId);
  return getTicketRecord(context.db, companyId, ticketId);
}

function generatePnr(): string {
  return Array.from({ length: PNR_LENGTH }, () => PNR_ALPHABET.charAt(randomInt(PNR_ALPHABET.length))).join(
    '',
  );
}

const insertTicketQuery = precompileQuery((db, ticket: ParameterSet<Insertable<TicketTable>>) =>
  db
    .insertInto('ticket')
    .values(ticket)
    .onConflict((conflict) => conflict.columns(['companyId', 'pnr']).doNothing()),
);

/** Inserts the ticket under a random PNR, and draws again if the company already has that PNR. */
export async function insertTicket(
  db: Database,
  ticket: Omit<Insertable<TicketTable>, 'pnr'>,
): Promise<void> {
  const rowCount = await insertTicketQuery.executeCountRows(db, { ...ticket, pnr: generatePnr() });
  if (rowCount === 0) await insertTicket(db, ticket);
}

/** Changes any column but `status`, which only `transitionTicket` changes. */
export async function updateTicket(
  db: Database,
  ticketId: string,
  changes: Omit<Updateable<TicketTable>, 'status'>,
): Promise<void> {
  await db.updateTable('ticket').set(changes).where('id', '=', ticketId).execute();
}

/** Returns the new `printCount`. */
export async function incrementPrintCount(db: Database, ticketId: string): Promise<number> {
  const { printCount } = await db
    .updateTable('ticket')
    .set((eb) => ({ printCount: eb('printCount', '+', 1) }))
    .where('id', '=', ticketId)
    .returning('printCount')
    .executeTakeFirstOrThrow();
  return printCount;
}

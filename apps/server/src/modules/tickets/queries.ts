import { randomInt } from 'node:crypto';
import { PNR_ALPHABET, PNR_LENGTH } from '@bus/contract';
import type { InferResult, Insertable } from 'kysely';
import type { TransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import type { TicketTable } from '../../db/tables/tickets';
import { lockTripOfTicket } from '../trips/lock-trip';

/** Selects tickets with the departure state of their boarding stop, which decides every deadline. */
export function selectTicketRecords(db: Database, companyId: string) {
  return db
    .selectFrom('ticket')
    .innerJoin('trip', 'trip.id', 'ticket.tripId')
    .innerJoin('tripStop as boarding', (join) =>
      join
        .onRef('boarding.tripId', '=', 'ticket.tripId')
        .onRef('boarding.stopId', '=', 'ticket.boardingStopId'),
    )
    .selectAll('ticket')
    .select([
      'boarding.scheduledAt',
      'boarding.expectedAt',
      'boarding.boardingStartedAt',
      'boarding.departedAt',
    ])
    .select('trip.cancelledAt as tripCancelledAt')
    .where('ticket.companyId', '=', companyId);
}

export type TicketRecord = InferResult<ReturnType<typeof selectTicketRecords>>[number];

/** Locks the ticket's trip, then reads the ticket. Read the clock after this call. */
export async function lockTicket(
  context: TransactionContext,
  companyId: string,
  ticketId: string,
): Promise<TicketRecord> {
  await lockTripOfTicket(context, companyId, ticketId);
  return selectTicketRecords(context.db, companyId)
    .where('ticket.id', '=', ticketId)
    .executeTakeFirstOrThrow();
}

function generatePnr(): string {
  return Array.from({ length: PNR_LENGTH }, () => PNR_ALPHABET.charAt(randomInt(PNR_ALPHABET.length))).join(
    '',
  );
}

/** Inserts the ticket under a random PNR, and draws again if the company already has that PNR. */
export async function insertTicket(
  db: Database,
  ticket: Omit<Insertable<TicketTable>, 'pnr'>,
): Promise<void> {
  const result = await db
    .insertInto('ticket')
    .values({ ...ticket, pnr: generatePnr() })
    .onConflict((conflict) => conflict.columns(['companyId', 'pnr']).doNothing())
    .executeTakeFirstOrThrow();
  if (result.numInsertedOrUpdatedRows === 0n) await insertTicket(db, ticket);
}

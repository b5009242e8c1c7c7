import { getPhoneSuffix, type PassengerInput, type PassengerLookup } from '@bus/contract';
import { type Insertable, sql, type Updateable } from 'kysely';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import type { TicketTables } from '../../db/tables/tickets';
import { createValidationError } from '../../errors';
import type { TicketRecord } from './queries';

/** Lists the passengers who are not cancelled. */
export function listActivePassengers(db: Database, ticketId: string): Promise<PassengerInput[]> {
  return db
    .selectFrom('passenger')
    .select(['seatNumber', 'name', 'phone', 'gender', 'idNumber'])
    .where('ticketId', '=', ticketId)
    .where('cancelledAt', 'is', null)
    .orderBy('passengerIndex')
    .execute();
}

/** A cancelled passenger is never updated, because another passenger of the ticket may have their seat now. */
export async function updatePassengers(
  db: Database,
  ticketId: string,
  seatNumbers: string[],
  changes: Updateable<TicketTables['passenger']>,
): Promise<void> {
  await db
    .updateTable('passenger')
    .set(changes)
    .where('ticketId', '=', ticketId)
    .where('seatNumber', 'in', seatNumbers)
    .where('cancelledAt', 'is', null)
    .execute();
}

/** Replaces each of `oldSeatNumbers` with the new number at its index. One statement, so that seats can swap. */
export async function renamePassengerSeats(
  db: Database,
  ticketId: string,
  oldSeatNumbers: string[],
  newSeatNumbers: string[],
): Promise<void> {
  await sql`
    update passenger set seat_number = renamed.new_number
    from unnest(${oldSeatNumbers}::text[], ${newSeatNumbers}::text[]) as renamed (old_number, new_number)
    where ticket_id = ${ticketId} and seat_number = renamed.old_number and cancelled_at is null
  `.execute(db);
}

const insertPassengersQuery = precompileQuery(
  (db, ...rows: ParameterSet<Insertable<TicketTables['passenger']>>[]) =>
    db.insertInto('passenger').values(rows),
);

/** Stores one passenger for each of the ticket's seats, over any that are already stored. */
export async function savePassengers(
  db: Database,
  ticket: TicketRecord,
  passengers: PassengerInput[],
): Promise<void> {
  const coversEverySeat = ticket.seatNumbers.every((seatNumber) =>
    passengers.some((passenger) => passenger.seatNumber === seatNumber),
  );
  if (!coversEverySeat || passengers.length !== ticket.seatNumbers.length) {
    throw createValidationError(
      'passengers',
      `must have one entry for each seatNumber (${ticket.seatNumbers.join(', ')})`,
    );
  }

  if (ticket.hasPassengers) {
    for (const { seatNumber, idNumber, ...fields } of passengers) {
      await updatePassengers(db, ticket.id, [seatNumber], { ...fields, idNumber: idNumber || null });
    }
    return;
  }

  const rows = passengers.map((passenger, passengerIndex) => ({
    ...passenger,
    idNumber: passenger.idNumber || null,
    ticketId: ticket.id,
    companyId: ticket.companyId,
    passengerIndex,
  }));
  await insertPassengersQuery.execute(db, ...rows);
}

/** Finds the first passenger with `phone` on the company's latest ticket that has one. */
export async function findReturningPassenger(
  db: Database,
  companyId: string,
  phone: string,
): Promise<PassengerLookup> {
  const passenger = await db
    .selectFrom('passenger')
    .select(['name', 'gender'])
    .where('companyId', '=', companyId)
    .where('phoneSuffix', '=', getPhoneSuffix(phone))
    .orderBy('ticketId', 'desc')
    .orderBy('passengerIndex')
    .limit(1)
    .executeTakeFirst();
  return { passenger: passenger ?? null };
}

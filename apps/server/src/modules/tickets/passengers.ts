import type { PassengerInput, PassengerLookup } from '@bus/contract';
import type { Database } from '../../db/schema';
import { createValidationError } from '../../errors';
import type { TicketRecord } from './queries';

// Must match the generated column passenger.phone_suffix.
const PHONE_SUFFIX_LENGTH = 10;

/** Stores one passenger for each of the ticket's seats. */
export async function insertPassengers(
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

  const rows = passengers.map((passenger, passengerIndex) => ({
    ...passenger,
    idNumber: passenger.idNumber || null,
    ticketId: ticket.id,
    companyId: ticket.companyId,
    passengerIndex,
  }));
  await db.insertInto('passenger').values(rows).execute();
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
    .where('phoneSuffix', '=', phone.replace('+', '').slice(-PHONE_SUFFIX_LENGTH))
    .orderBy('ticketId', 'desc')
    .orderBy('passengerIndex')
    .limit(1)
    .executeTakeFirst();
  return { passenger: passenger ?? null };
}

import type { SeatStatus } from '@bus/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { type Parameter, type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { AppError } from '../../errors';

/** True for a row that is not free. An expired hold or booking is free before any job records the expiry. */
export function isLegOccupied(now: Parameter<Date>): Expression<SqlBool> {
  return sql<SqlBool>`(seat_inventory.status <> 'free'
    and (seat_inventory.expires_at is null or seat_inventory.expires_at > ${now}))`;
}

interface SeatClaim {
  tripId: string;
  seatNumbers: string[];
  fromStopIndex: number;
  toStopIndex: number;
  status: Exclude<SeatStatus, 'free'>;
  ticketId: string | null;
  expiresAt: Date | null;
  blockReason?: string;
  /** The `seatMapVersion` that the client saw. A row claimed after it is a conflict. */
  expectedVersion: number;
  /** The `seatMapVersion` of this transaction's trip lock. */
  newVersion: number;
}

const claimQuery = precompileQuery((db, { now, ...claim }: ParameterSet<SeatClaim & { now: Date }>) =>
  db
    .insertInto('seatInventory')
    .columns([
      'tripId',
      'seatNumber',
      'legIndex',
      'status',
      'ticketId',
      'expiresAt',
      'blockReason',
      'version',
    ])
    .expression(
      sql`select ${claim.tripId}, seat_number, leg_index, ${claim.status}, ${claim.ticketId},
            ${claim.expiresAt}, ${claim.blockReason ?? null}, ${claim.newVersion}
          from unnest(${claim.seatNumbers}::text[]) as seat_number,
            generate_series(${claim.fromStopIndex}::integer, ${claim.toStopIndex}::integer - 1) as leg_index`,
    )
    .onConflict((conflict) =>
      conflict
        .columns(['tripId', 'seatNumber', 'legIndex'])
        .doUpdateSet((eb) => ({
          status: eb.ref('excluded.status'),
          ticketId: eb.ref('excluded.ticketId'),
          expiresAt: eb.ref('excluded.expiresAt'),
          blockReason: eb.ref('excluded.blockReason'),
          version: eb.ref('excluded.version'),
          wasCancelled: false,
        }))
        .where((eb) => eb.not(isLegOccupied(now)))
        .where('seatInventory.version', '<=', claim.expectedVersion),
    )
    .returning('seatNumber'),
);

/** Claims every leg of every seat, or throws SEAT_TAKEN, which rolls the transaction back. */
export async function claimSeats(db: Database, claim: SeatClaim, now: Date): Promise<void> {
  const claimedLegs = await claimQuery.execute(db, { ...claim, now });
  const legCount = claim.toStopIndex - claim.fromStopIndex;
  const takenSeatNumbers = claim.seatNumbers.filter(
    (seatNumber) => claimedLegs.filter((leg) => leg.seatNumber === seatNumber).length < legCount,
  );
  if (takenSeatNumbers.length > 0) {
    throw new AppError('SEAT_TAKEN', `seatNumbers (${takenSeatNumbers.join(', ')}) are not free`, {
      seatNumbers: takenSeatNumbers,
    });
  }
}

interface SeatOwner {
  id: string;
  tripId: string;
  seatNumbers: string[];
  legCount: number;
}

interface SeatChanges {
  status: 'held' | 'booked' | 'sold';
  expiresAt: Date | null;
}

const updateSeatsQuery = precompileQuery(
  (db, { tripId, ticketId, ...changes }: ParameterSet<SeatChanges & { tripId: string; ticketId: string }>) =>
    db
      .updateTable('seatInventory')
      .set(changes)
      .where('tripId', '=', tripId)
      .where('ticketId', '=', ticketId),
);

/**
 * Updates the rows that `ticket` owns, or throws HOLD_EXPIRED if it lost any.
 * The row count decides, not the clock: a process whose clock is ahead may have given a seat to another ticket.
 */
export async function updateTicketSeats(
  db: Database,
  ticket: SeatOwner,
  changes: SeatChanges,
): Promise<void> {
  const rowCount = await updateSeatsQuery.executeCountRows(db, {
    tripId: ticket.tripId,
    ticketId: ticket.id,
    ...changes,
  });
  const expectedRowCount = ticket.seatNumbers.length * ticket.legCount;
  if (rowCount !== expectedRowCount) {
    throw new AppError(
      'HOLD_EXPIRED',
      `Ticket (${ticket.id}) owns ${rowCount} of ${expectedRowCount} seat legs`,
    );
  }
}

/** Frees the rows of `ticket.seatNumbers` that the ticket still owns. Their `version` stays unchanged. */
export async function releaseSeats(
  db: Database,
  ticket: Omit<SeatOwner, 'legCount'>,
  { wasCancelled }: { wasCancelled: boolean },
): Promise<void> {
  await db
    .updateTable('seatInventory')
    .set({ status: 'free', ticketId: null, expiresAt: null, wasCancelled })
    .where('tripId', '=', ticket.tripId)
    .where('ticketId', '=', ticket.id)
    .where((eb) => eb('seatNumber', '=', eb.fn.any(eb.val(ticket.seatNumbers))))
    .execute();
}

export async function releaseBlockedSeats(
  db: Database,
  tripId: string,
  seatNumbers: string[],
): Promise<void> {
  await db
    .updateTable('seatInventory')
    .set({ status: 'free', blockReason: null })
    .where('tripId', '=', tripId)
    .where('status', '=', 'blocked')
    .where((eb) => eb('seatNumber', '=', eb.fn.any(eb.val(seatNumbers))))
    .execute();
}

export function listOccupiedLegs(
  db: Database,
  tripId: string,
  now: Date,
): Promise<{ seatNumber: string; legIndex: number }[]> {
  return db
    .selectFrom('seatInventory')
    .select(['seatNumber', 'legIndex'])
    .where('tripId', '=', tripId)
    .where(isLegOccupied(now))
    .execute();
}

/** Deletes the rows of every other seat, which would otherwise count as occupied after a layout change. */
export async function deleteSeatsExcept(db: Database, tripId: string, seatNumbers: string[]): Promise<void> {
  await db
    .deleteFrom('seatInventory')
    .where('tripId', '=', tripId)
    .where((eb) => eb.not(eb('seatNumber', '=', eb.fn.any(eb.val(seatNumbers)))))
    .execute();
}

import { listSeatNumbers, type Seat, type SeatMap, type SeatMapQuery, type SeatStatus } from '@bus/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';
import { getSegmentRange } from '../catalog/stop-range';
import { convertToTrip } from './get-trip';
import { getTripRecord } from './queries';
import { isLegOccupied } from './seat-inventory';
import { selectSegmentFare } from './segments';

// When the legs of a seat differ, the seat shows the status that comes first here.
const STATUS_PRECEDENCE: SeatStatus[] = ['blocked', 'sold', 'booked', 'held', 'free'];

interface SeatRow extends Omit<Seat, 'isOwnHold'> {
  agentId: string | null;
}

interface SeatMapFilter extends SeatMapQuery {
  companyId: string;
  tripId: string;
  layoutId: string;
  fromStopIndex: number;
  toStopIndex: number;
  now: Date;
}

function selectSeatRows(
  db: Database,
  { tripId, fromStopIndex, toStopIndex, now }: ParameterSet<SeatMapFilter>,
) {
  const status = sql<SeatStatus>`case when ${isLegOccupied(now)} then seat_inventory.status else 'free' end`;
  return db
    .selectFrom('seatInventory')
    .leftJoin('ticket', (join) =>
      join.onRef('ticket.id', '=', 'seatInventory.ticketId').on(isLegOccupied(now)),
    )
    .distinctOn('seatNumber')
    .select([
      'seatNumber',
      status.as('status'),
      'wasCancelled',
      'blockReason',
      'ticket.id as ticketId',
      'agentId',
    ])
    .where('seatInventory.tripId', '=', tripId)
    .where('legIndex', '>=', fromStopIndex)
    .where('legIndex', '<', toStopIndex)
    .orderBy('seatNumber')
    .orderBy(sql`array_position(${STATUS_PRECEDENCE}::text[], ${status})`)
    .orderBy('wasCancelled', 'desc')
    .orderBy('legIndex');
}

// One statement, because every open seat map of a trip repeats it after each change.
const seatMapQuery = precompileQuery((db, filter: ParameterSet<SeatMapFilter>) =>
  db
    .selectFrom('coachLayout')
    .select(['id', 'name', 'rowCount', 'columnCount', 'cells'])
    .select([
      selectSegmentFare(db, filter).as('fareCents'),
      jsonArrayFrom(selectSeatRows(db, filter)).as('seatRows'),
    ])
    .where('companyId', '=', filter.companyId)
    .where('id', '=', filter.layoutId),
);

function convertToSeat(seatNumber: string, row: SeatRow | undefined, userId: string): Seat {
  if (row === undefined) {
    return {
      seatNumber,
      status: 'free',
      wasCancelled: false,
      ticketId: null,
      isOwnHold: false,
      blockReason: null,
    };
  }
  const { agentId, ...seat } = row;
  return { ...seat, isOwnHold: seat.status === 'held' && agentId === userId };
}

export async function getSeatMap(
  { db, actor, clock }: ActorContext,
  tripId: string,
  query: SeatMapQuery,
): Promise<SeatMap> {
  const now = clock.now();
  // The version is read before the seats, so it is never newer than the seats that the client sees.
  const trip = await getTripRecord(db, actor.company.id, tripId);
  const { first, last } = getSegmentRange(trip.stops, query);
  const row = await seatMapQuery.executeTakeFirst(db, {
    ...query,
    companyId: actor.company.id,
    tripId,
    layoutId: trip.layoutId,
    fromStopIndex: first.stopIndex,
    toStopIndex: last.stopIndex,
    now,
  });
  if (row === undefined) throw createNotFoundError('Coach layout', trip.layoutId);

  const { fareCents, seatRows, ...layout } = row;
  const rowBySeatNumber = new Map(seatRows.map((seatRow) => [seatRow.seatNumber, seatRow]));
  return {
    seatMapVersion: trip.seatMapVersion,
    fareCents,
    trip: convertToTrip(trip, actor.company.timezone, now),
    layout: { ...layout, seatCount: trip.seatNumbers.length },
    seats: listSeatNumbers(layout.cells).map((seatNumber) =>
      convertToSeat(seatNumber, rowBySeatNumber.get(seatNumber), actor.user.id),
    ),
  };
}

import { listSeatNumbers, type Seat, type SeatMap, type SeatMapQuery, type SeatStatus } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import type { Database } from '../../db/schema';
import { selectCoachLayouts } from '../catalog/coach-layouts';
import { getSegmentRange, type StopRange } from '../catalog/stop-range';
import { convertToTrip } from './get-trip';
import { getTripRecord, type TripStopRecord } from './queries';
import { isLegOccupied } from './seat-inventory';
import { findFareCents } from './segments';

// When the legs of a seat differ, the seat shows the status that comes first here.
const STATUS_PRECEDENCE: SeatStatus[] = ['blocked', 'sold', 'booked', 'held', 'free'];

interface SeatRow extends Omit<Seat, 'isOwnHold'> {
  agentId: string | null;
}

function listSeatRows(
  db: Database,
  tripId: string,
  segment: StopRange<TripStopRecord>,
  now: Date,
): Promise<SeatRow[]> {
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
    .where('legIndex', '>=', segment.first.stopIndex)
    .where('legIndex', '<', segment.last.stopIndex)
    .orderBy('seatNumber')
    .orderBy(sql`array_position(${STATUS_PRECEDENCE}::text[], ${status})`)
    .orderBy('wasCancelled', 'desc')
    .orderBy('legIndex')
    .execute();
}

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
  const segment = getSegmentRange(trip.stops, query);
  const [layout, fareCents, seatRows] = await Promise.all([
    selectCoachLayouts(db, actor.company.id).where('id', '=', trip.layoutId).executeTakeFirstOrThrow(),
    findFareCents(db, tripId, query),
    listSeatRows(db, tripId, segment, now),
  ]);

  const rowBySeatNumber = new Map(seatRows.map((row) => [row.seatNumber, row]));
  return {
    seatMapVersion: trip.seatMapVersion,
    fareCents,
    trip: convertToTrip(trip, actor.company.timezone, now),
    layout,
    seats: listSeatNumbers(layout.cells).map((seatNumber) =>
      convertToSeat(seatNumber, rowBySeatNumber.get(seatNumber), actor.user.id),
    ),
  };
}

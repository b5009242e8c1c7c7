import { type CoachChangePreview, type DisplacedSeat, listSeatNumbers } from '@bus/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import { getCoachLayout } from '../catalog/coach-layouts';
import { getSegmentRange } from '../catalog/stop-range';
import { getTripRecord, type TripRecord } from '../trips/queries';
import { listOccupiedLegs } from '../trips/seat-inventory';
import { selectActiveTickets } from './active-tickets';

/** Lists the seats of active tickets that are not among `newSeatNumbers`, in the current layout's order. */
export async function listDisplacedSeats(
  context: ActorContext,
  trip: TripRecord,
  newSeatNumbers: string[],
): Promise<DisplacedSeat[]> {
  const tickets = await selectActiveTickets(context, trip.id)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('passenger')
          .select(['passenger.seatNumber', 'passenger.name'])
          .whereRef('passenger.ticketId', '=', 'ticket.id')
          .where('passenger.cancelledAt', 'is', null),
      ).as('passengers'),
    )
    // An expected time can pass while the coach is broken down, so only a marked departure ends a journey here.
    .where('dropping.departedAt', 'is', null)
    .orderBy('boarding.stopIndex')
    .execute();
  const occupiedLegs = await listOccupiedLegs(context.db, trip.id, context.clock.now());

  const displacedSeats = tickets.flatMap((ticket) => {
    const missingSeatNumbers = ticket.seatNumbers.filter(
      (seatNumber) => !newSeatNumbers.includes(seatNumber),
    );
    if (missingSeatNumbers.length === 0) return [];

    const { first, last } = getSegmentRange(trip.stops, ticket);
    const segmentLegs = occupiedLegs.filter(
      ({ legIndex }) => legIndex >= first.stopIndex && legIndex < last.stopIndex,
    );
    const occupiedSeatNumbers = new Set(segmentLegs.map((leg) => leg.seatNumber));
    return missingSeatNumbers.map((seatNumber) => ({
      ticketId: ticket.id,
      seatNumber,
      passengerName: ticket.passengers.find((passenger) => passenger.seatNumber === seatNumber)?.name ?? null,
      boardingStopId: ticket.boardingStopId,
      droppingStopId: ticket.droppingStopId,
      fromStopIndex: first.stopIndex,
      toStopIndex: last.stopIndex,
      freeSeatNumbers: newSeatNumbers.filter((candidate) => !occupiedSeatNumbers.has(candidate)),
    }));
  });
  return displacedSeats.sort(
    (left, right) => trip.seatNumbers.indexOf(left.seatNumber) - trip.seatNumbers.indexOf(right.seatNumber),
  );
}

export async function previewCoachChange(
  context: ActorContext,
  tripId: string,
  layoutId: string,
): Promise<CoachChangePreview> {
  const { db, actor } = context;
  const trip = await getTripRecord(db, actor.company.id, tripId);
  const layout = await getCoachLayout(db, actor.company.id, layoutId);
  return { layout, displacedSeats: await listDisplacedSeats(context, trip, listSeatNumbers(layout.cells)) };
}

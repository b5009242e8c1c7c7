import type { Manifest, ManifestPassenger } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import { convertToTrip } from '../trips/get-trip';
import { getTripRecord } from '../trips/queries';
import { selectActiveTickets } from './active-tickets';
import { assertCanBoardAtStop } from './trip-access';

/** Returns the passengers of the trip's sold tickets and unexpired bookings, without cancelled seats. */
export async function getManifest(context: ActorContext, tripId: string): Promise<Manifest> {
  const { db, actor, clock } = context;
  const trip = await getTripRecord(db, actor.company.id, tripId);
  const passengers = await selectActiveTickets(context, tripId)
    .innerJoin('passenger', 'passenger.ticketId', 'ticket.id')
    .innerJoin('stop as droppingStop', 'droppingStop.id', 'ticket.droppingStopId')
    .clearSelect()
    .select(['ticket.pnr', 'ticket.status', 'ticket.boardingStopId', 'ticket.droppingStopId'])
    .select(['passenger.ticketId', 'passenger.seatNumber', 'passenger.name', 'phone', 'gender'])
    .select((eb) => [
      'droppingStop.name as droppingStopName',
      eb('passenger.boardedAt', 'is not', null).$castTo<boolean>().as('hasBoarded'),
    ])
    .where('ticket.status', 'in', ['booked', 'sold'])
    .where('passenger.cancelledAt', 'is', null)
    .orderBy('boarding.stopIndex')
    .orderBy(sql`array_position(${trip.seatNumbers}::text[], passenger.seat_number)`)
    .$narrowType<{ status: ManifestPassenger['status'] }>()
    .execute();
  return { trip: convertToTrip(trip, actor.company.timezone, clock.now()), passengers };
}

/** Returns the part of the manifest that boards at `stopId`. */
export async function getBoardingList(
  context: ActorContext,
  tripId: string,
  stopId: string,
): Promise<Manifest> {
  assertCanBoardAtStop(context.actor, stopId);
  const { trip, passengers } = await getManifest(context, tripId);
  return { trip, passengers: passengers.filter((passenger) => passenger.boardingStopId === stopId) };
}

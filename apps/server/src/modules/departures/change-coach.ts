import {
  type CoachChangeInput,
  type DisplacedSeat,
  findSeatAssignment,
  listSeatNumbers,
  type SeatAssignment,
  type Trip,
} from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { assertSeatsInLayout } from '../catalog/assert-seats-in-layout';
import { getCoachLayout } from '../catalog/coach-layouts';
import { lockSetup } from '../catalog/setup-lock';
import { renameTicketSeats } from '../tickets/trip-changes';
import { getTrip } from '../trips/get-trip';
import { notifyDisruption } from '../trips/notify-disruption';
import type { TripRecord } from '../trips/queries';
import { claimSeats, deleteSeatsExcept } from '../trips/seat-inventory';
import { setTripCoach } from '../trips/trip-updates';
import { selectActiveTickets } from './active-tickets';
import { listDisplacedSeats } from './preview-coach-change';
import { assertTripUnfinished, lockActiveTrip } from './trip-access';

function getNewSeatNumber(
  seat: DisplacedSeat,
  assignments: SeatAssignment[],
  layoutSeatNumbers: string[],
): string {
  const newSeatNumber = findSeatAssignment(assignments, seat)?.newSeatNumber;
  if (newSeatNumber === undefined) {
    throw new AppError(
      'SEAT_ASSIGNMENT_REQUIRED',
      `seatAssignments has no entry for seat ${seat.seatNumber} of ticket (${seat.ticketId})`,
    );
  }
  assertSeatsInLayout('seatAssignments', [newSeatNumber], layoutSeatNumbers);
  return newSeatNumber;
}

async function moveDisplacedSeat(
  context: ActorTransactionContext,
  trip: TripRecord,
  seat: DisplacedSeat,
  newSeatNumber: string,
): Promise<void> {
  const ticket = await selectActiveTickets(context, trip.id)
    .where('ticket.id', '=', seat.ticketId)
    .$narrowType<{ status: 'held' | 'booked' | 'sold' }>()
    .executeTakeFirst();
  // A hold or a booking can expire during this transaction.
  if (ticket === undefined) return;

  await claimSeats(
    context.db,
    {
      tripId: trip.id,
      seatNumbers: [newSeatNumber],
      fromStopIndex: seat.fromStopIndex,
      toStopIndex: seat.toStopIndex,
      status: ticket.status,
      ticketId: ticket.id,
      expiresAt: ticket.expiresAt,
      expectedVersion: trip.seatMapVersion,
      newVersion: trip.seatMapVersion,
    },
    context.clock.now(),
  );
  await renameTicketSeats(context, ticket, new Map([[seat.seatNumber, newSeatNumber]]));
}

/** Any refusal rolls the transaction back, so either every passenger has a seat or nothing changes. */
export async function changeCoach(
  context: ActorTransactionContext,
  tripId: string,
  { layoutId, coachNumber, seatAssignments }: CoachChangeInput,
): Promise<Trip> {
  const { db, actor, clock } = context;
  await lockSetup(context);
  const trip = await lockActiveTrip(context, tripId);
  assertTripUnfinished(trip, clock.now());
  if (layoutId === trip.layoutId && coachNumber === trip.coachNumber) return getTrip(context, tripId);

  const layout = await getCoachLayout(db, actor.company.id, layoutId);
  const layoutSeatNumbers = listSeatNumbers(layout.cells);
  for (const seat of await listDisplacedSeats(context, trip, layoutSeatNumbers)) {
    await moveDisplacedSeat(context, trip, seat, getNewSeatNumber(seat, seatAssignments, layoutSeatNumbers));
  }
  await deleteSeatsExcept(db, tripId, layoutSeatNumbers);
  await setTripCoach(db, tripId, { layoutId, coachNumber });
  await notifyDisruption(context, trip, { kind: 'layout_changed', coachType: layout.name, coachNumber });
  return getTrip(context, tripId);
}

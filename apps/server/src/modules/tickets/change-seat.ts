import type { SeatChangeInput, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { assertSeatsInLayout } from '../catalog/assert-seats-in-layout';
import { getSegmentRange } from '../catalog/stop-range';
import { assertTripOpen } from '../trips/departure-rules';
import { getTripRecord } from '../trips/queries';
import { claimSeats, releaseSeats } from '../trips/seat-inventory';
import { assertIssued, assertSeatsOnTicket } from './eligibility';
import { getTicket } from './get-ticket';
import { lockTicket } from './queries';
import { getTicketTripStatus } from './status';
import { renameTicketSeats } from './trip-changes';

export async function changeSeat(
  context: ActorTransactionContext,
  ticketId: string,
  { seatNumber, newSeatNumber, seatMapVersion }: SeatChangeInput,
): Promise<Ticket> {
  const { db, actor, clock } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const trip = await getTripRecord(db, actor.company.id, ticket.tripId);
  const now = clock.now();

  assertIssued(ticket, now);
  assertTripOpen(trip.id, getTicketTripStatus(ticket, now));
  assertSeatsOnTicket(ticket, [seatNumber]);
  assertSeatsInLayout('newSeatNumber', [newSeatNumber], trip.seatNumbers);

  const segment = getSegmentRange(trip.stops, ticket);
  await claimSeats(
    db,
    {
      tripId: trip.id,
      seatNumbers: [newSeatNumber],
      fromStopIndex: segment.first.stopIndex,
      toStopIndex: segment.last.stopIndex,
      status: ticket.status === 'sold' ? 'sold' : 'booked',
      ticketId,
      expiresAt: ticket.expiresAt,
      expectedVersion: seatMapVersion,
      newVersion: trip.seatMapVersion,
    },
    now,
  );
  await releaseSeats(db, { ...ticket, seatNumbers: [seatNumber] }, { wasCancelled: false });
  await renameTicketSeats(context, ticket, new Map([[seatNumber, newSeatNumber]]));
  return getTicket(context, ticketId);
}

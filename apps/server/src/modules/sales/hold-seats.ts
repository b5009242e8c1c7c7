import { HOLD_DURATION_MINUTES, type HoldInput, type Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { createId } from '../../db/ids';
import { AppError, createValidationError } from '../../errors';
import { addMinutes } from '../../values/business-time';
import { assertSeatsInLayout } from '../catalog/assert-seats-in-layout';
import { getSegmentRange, getStopRange } from '../catalog/stop-range';
import { requireCounter } from '../identity/actor';
import { getTicket } from '../tickets/get-ticket';
import { insertTicketEvent } from '../tickets/history';
import { insertTicket } from '../tickets/queries';
import { assertTripOpen, getTripStatus } from '../trips/departure-rules';
import { lockTrip } from '../trips/lock-trip';
import { getTripRecord, type TripStopRecord } from '../trips/queries';
import { claimSeats } from '../trips/seat-inventory';
import { findFareCents } from '../trips/segments';

/** Validates the boarding and dropping points against the segment's stops, and returns the boarding stop. */
function getBoardingStop(segmentStops: TripStopRecord[], input: HoldInput): TripStopRecord {
  const { first, last } = getStopRange(
    segmentStops,
    { field: 'boardingStopId', stopId: input.boardingStopId },
    { field: 'droppingStopId', stopId: input.droppingStopId },
  );
  if (!first.isBoardingPoint) throw createValidationError('boardingStopId', 'stop must be a boarding point');
  if (!last.isDroppingPoint) throw createValidationError('droppingStopId', 'stop must be a dropping point');
  return first;
}

async function createHold(context: ActorTransactionContext, input: HoldInput): Promise<Ticket> {
  const { db, actor, clock } = context;
  const { seatMapVersion: expectedVersion, ...selection } = input;
  const counter = requireCounter(actor);

  const lock = await lockTrip(context, actor.company.id, input.tripId);
  const trip = await getTripRecord(db, actor.company.id, input.tripId);
  const now = clock.now();

  const segment = getSegmentRange(trip.stops, input);
  const boardingStop = getBoardingStop(segment.stops, input);
  assertSeatsInLayout('seatNumbers', input.seatNumbers, trip.seatNumbers);
  assertTripOpen(trip.id, getTripStatus(trip.cancelledAt, boardingStop, now));
  const seatFareCents = await findFareCents(db, trip.id, input);
  if (seatFareCents === null) {
    throw new AppError(
      'FARE_NOT_SET',
      `No fare exists from stop (${input.fromStopId}) to stop (${input.toStopId})`,
    );
  }

  const ticketId = createId();
  const expiresAt = addMinutes(now, HOLD_DURATION_MINUTES);
  await claimSeats(
    db,
    {
      tripId: trip.id,
      seatNumbers: input.seatNumbers,
      fromStopIndex: segment.first.stopIndex,
      toStopIndex: segment.last.stopIndex,
      status: 'held',
      ticketId,
      expiresAt,
      expectedVersion,
      newVersion: lock.seatMapVersion,
    },
    now,
  );
  await insertTicket(db, {
    ...selection,
    id: ticketId,
    companyId: actor.company.id,
    status: 'held',
    legCount: segment.stops.length - 1,
    journeyDate: boardingStop.scheduledDate,
    seatFareCents,
    totalFareCents: seatFareCents * input.seatNumbers.length,
    agentId: actor.user.id,
    counterId: counter.id,
    expiresAt,
    createdAt: now,
  });
  await insertTicketEvent(db, ticketId, { type: 'held', actor, createdAt: now });
  return getTicket(context, ticketId);
}

export async function holdSeats(context: ActorTransactionContext, input: HoldInput): Promise<Ticket> {
  try {
    return await createHold(context, input);
  } catch (error) {
    if (error instanceof AppError && error.code === 'SEAT_TAKEN') {
      context.analytics?.trackEvent({
        name: 'hold_conflict',
        companyId: context.actor.company.id,
        userId: context.actor.user.id,
        seatCount: input.seatNumbers.length,
      });
    }
    throw error;
  }
}

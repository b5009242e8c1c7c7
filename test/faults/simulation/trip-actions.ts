import { readBody } from '../../api-client';
import { advanceClock, runJobs } from '../../clock';
import { requestCoachChange, requestDelay, requestTripCancellation } from '../../factories/departures';
import { createTrip } from '../../factories/network';
import * as rules from './model';
import { expectDecision, pickItem } from './steps';

// These reach the exact expiry of a hold and of a charge, and both sides of a charge's grace period.
const CLOCK_STEPS_MINUTES = [1, 5, 10, 15, 17, 120];
const HOURS_UNTIL_DEPARTURE = [8, 7, 3];
const DELAYS_MINUTES = [0, 30, 90, 240];
const LAST_STOP_INDEX = rules.STOP_OFFSETS_MINUTES.length - 1;

function isUnfinished(model, trip) {
  return trip.cancelledAt === null && model.now <= rules.getExpectedTime(trip, LAST_STOP_INDEX);
}

function pickTrip(model, step) {
  const trips = model.trips.filter((trip) => step.isUnfiltered || isUnfinished(model, trip));
  return pickItem(trips, step.targetIndex) ?? model.trips[0];
}

function listActiveTickets(model, trip) {
  return model.tickets.filter((ticket) => ticket.trip === trip && rules.isActive(model, ticket));
}

export async function scheduleTrip(model, { company, layouts }) {
  const layout = pickItem(layouts, model.trips.length);
  const hoursUntilDeparture = pickItem(HOURS_UNTIL_DEPARTURE, model.trips.length);
  const { id, stops } = await createTrip(company, { layoutId: layout.id, hoursUntilDeparture });
  const departAt = model.now + hoursUntilDeparture * 60;
  model.trips.push({ id, stops, layout, departAt, delaysMinutes: stops.map(() => 0), cancelledAt: null });
}

export async function advanceTime(model, { company, clients }, step) {
  const minutes = pickItem(CLOCK_STEPS_MINUTES, step.optionIndex);
  await advanceClock({ minutes });
  model.now += minutes;
  // A request resets a session's idle timeout.
  await Promise.all(
    [company.admin, ...clients].map((client) => readBody(client.get('/v1/sessions/current'))),
  );
}

export async function runExpiryJobs(model) {
  await runJobs();

  for (const charge of model.charges) {
    if (charge.status === 'pending' && charge.expiresAt <= model.now) charge.status = 'expired';
  }
  const expiredTickets = model.tickets.filter(
    (ticket) => rules.isUnpaid(ticket) && !rules.isActive(model, ticket),
  );
  for (const ticket of expiredTickets) ticket.status = 'cancelled';
  if (expiredTickets.length > 0) return 'expiry';
}

export async function delayTrip(model, { company }, step) {
  const trip = pickTrip(model, step);
  const stopIndex = step.optionIndex % trip.stops.length;
  const delayMinutes = pickItem(DELAYS_MINUTES, step.optionIndex);
  const newTime = trip.departAt + rules.STOP_OFFSETS_MINUTES[stopIndex] + delayMinutes;
  const isInOrder = stopIndex === 0 || newTime >= rules.getExpectedTime(trip, stopIndex - 1);
  const request = requestDelay(company.supervisor, trip, delayMinutes, stopIndex);
  if (!(await expectDecision(trip.cancelledAt === null && isInOrder, request))) return;
  if (trip.delaysMinutes.slice(stopIndex).every((minutes) => minutes === delayMinutes)) return;

  trip.delaysMinutes.fill(delayMinutes, stopIndex);
  for (const booking of listActiveTickets(model, trip).filter(({ status }) => status === 'booked')) {
    const chargeExpiries = rules.listPendingCharges(model, booking).map((charge) => charge.expiresAt);
    booking.expiresAt = Math.max(rules.getDepartureTime(booking) - rules.CUTOFF_MINUTES, ...chargeExpiries);
  }
  return 'delay';
}

/** Also schedules a replacement, so that sales continue. */
export async function cancelTrip(model, system, step) {
  const trip = pickTrip(model, step);
  const request = requestTripCancellation(system.company.supervisor, trip);
  if (!(await expectDecision(isUnfinished(model, trip), request))) return;

  trip.cancelledAt = model.now;
  for (const ticket of listActiveTickets(model, trip)) {
    rules.expirePendingCharges(model, ticket);
    if (rules.isUnpaid(ticket)) rules.cancelSeats(model, ticket, ticket.seatNumbers);
  }
  await scheduleTrip(model, system);
  return 'trip cancellation';
}

/** Moves each seat that `layout` lacks to a free one. An assignment has no `newSeatNumber` if none is free. */
function applyLayout(model, tripId, layout) {
  const trip = model.trips.find(({ id }) => id === tripId);
  const assignments = [];
  trip.layout = layout;
  for (const ticket of model.tickets.filter((candidate) => candidate.trip === trip)) {
    for (const [seatIndex, seatNumber] of ticket.seatNumbers.entries()) {
      if (layout.seatNumbers.includes(seatNumber)) continue;
      if (rules.isActive(model, ticket)) {
        const [newSeatNumber] = rules.listFreeSeats(model, ticket);
        rules.assignSeats(model, ticket, ticket.seatNumbers.with(seatIndex, newSeatNumber));
        assignments.push({ ticketId: ticket.id, seatNumber, newSeatNumber });
      } else {
        ticket.hasLostSeat = true;
      }
    }
  }
  return assignments;
}

export async function changeCoach(model, { company, layouts }, step) {
  const trip = pickTrip(model, step);
  const layout = layouts.find((candidate) => candidate !== trip.layout);
  const assignments = applyLayout(structuredClone(model), trip.id, layout);
  const hasEnoughSeats = assignments.every(({ newSeatNumber }) => newSeatNumber !== undefined);
  // In a full coach the request names a seat that is taken.
  const requestedAssignments = assignments.map((assignment) => ({
    ...assignment,
    newSeatNumber: assignment.newSeatNumber ?? layout.seatNumbers[0],
  }));
  const request = requestCoachChange(company.supervisor, trip, layout, requestedAssignments);
  if (!(await expectDecision(isUnfinished(model, trip) && hasEnoughSeats, request))) return;

  applyLayout(model, trip.id, layout);
  return assignments.length > 0 ? 'coach change that moves passengers' : 'coach change';
}

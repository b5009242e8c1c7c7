// An action sends its requests, updates the model, and returns the name of its outcome if it succeeded.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  buildHoldInput,
  createGatewayCharge,
  getSeatMap,
  requestBooking,
  requestHold,
  requestReschedule,
  requestSale,
} from '../../factories/tickets';
import { sendGatewayCallback, setChargeStatus } from '../../payment-gateway';
import * as rules from './model';
import { expectDecision, pickClient, pickItem, pickTicket } from './steps';

function addHold(model, { trip, segment, seatNumbers }, id, client) {
  const ticket = {
    id,
    trip,
    segment,
    status: 'held',
    ownerId: client.user.id,
    expiresAt: model.now + rules.HOLD_MINUTES,
    seatFareCents: trip.layout.faresCents[rules.SEGMENTS.indexOf(segment)],
    refundableCentsByMethod: {},
    refunds: [],
  };
  rules.assignSeats(model, ticket, seatNumbers);
  model.tickets.push(ticket);
  return ticket;
}

/** Picks seats from the back of the coach, which the small layout lacks. */
function pickSelection(model, step, trips, segment, seatCount) {
  const openTrips = trips.filter((trip) => step.isUnfiltered || rules.isOnSale(model, { trip, segment }));
  const trip = pickItem(openTrips, step.targetIndex) ?? trips[0];
  const freeSeats = rules.listFreeSeats(model, { trip, segment });
  const candidates = step.isUnfiltered || freeSeats.length < seatCount ? trip.layout.seatNumbers : freeSeats;
  const seatNumbers = candidates.slice(-seatCount);
  const isAvailable =
    rules.isOnSale(model, { trip, segment }) &&
    seatNumbers.every((seatNumber) => freeSeats.includes(seatNumber));
  return { trip, segment, seatNumbers, isAvailable };
}

async function createHold(model, client, selection) {
  const { trip, segment, seatNumbers, isAvailable } = selection;
  const body = await expectDecision(isAvailable, requestHold(client, trip, { ...segment, seatNumbers }));
  return body && addHold(model, selection, body.id, client);
}

export async function holdSeats(model, system, step) {
  const selection = pickSelection(
    model,
    step,
    model.trips,
    pickItem(rules.SEGMENTS, step.optionIndex),
    step.seatCount,
  );
  if (await createHold(model, pickClient(system, step), selection)) return 'hold';
}

export async function holdSeatsConcurrently(model, { clients }, step) {
  const segment = pickItem(rules.SEGMENTS, step.optionIndex);
  const selection = pickSelection(model, step, model.trips, segment, step.seatCount);
  const input = await buildHoldInput(clients[0], selection.trip, {
    ...segment,
    seatNumbers: selection.seatNumbers,
  });

  const responses = await Promise.all(clients.map((client) => client.post('/v1/tickets', input)));

  const statuses = responses.map((response) => response.status);
  expect(statuses.filter((status) => status !== 409)).toEqual(selection.isAvailable ? [201] : []);
  if (!selection.isAvailable) return;
  const ownerIndex = statuses.indexOf(201);
  addHold(model, selection, responses[ownerIndex].body.id, clients[ownerIndex]);
  return 'concurrent hold';
}

export async function releaseHold(model, system, step) {
  const ticket = pickTicket(model, step, ({ status }) => status === 'held');
  if (ticket === undefined) return;
  const client = pickClient(system, step, ticket);
  const isAllowed = rules.isOwnHold(model, ticket, client.user.id);
  if (!(await expectDecision(isAllowed, client.post(`/v1/tickets/${ticket.id}/release`)))) return;

  rules.cancelSeats(model, ticket, ticket.seatNumbers);
  return 'release';
}

export async function bookTicket(model, system, step) {
  const ticket = pickTicket(model, step, ({ status }) => status === 'held');
  if (ticket === undefined) return;
  const client = pickClient(system, step, ticket);
  const isAllowed = rules.isOwnHold(model, ticket, client.user.id) && rules.isBookingOpen(model, ticket);
  if (!(await expectDecision(isAllowed, requestBooking(client, ticket)))) return;

  rules.expirePendingCharges(model, ticket);
  ticket.status = 'booked';
  ticket.expiresAt = rules.getDepartureTime(ticket) - rules.CUTOFF_MINUTES;
  return 'booking';
}

function buildPaymentInput(channel) {
  return channel === 'gateway' ? { method: 'qr' } : { method: channel, reference: randomUUID() };
}

async function startCharge(model, client, ticketBody, charge) {
  const { id } = await createGatewayCharge(client, ticketBody);
  const expiresAt = model.now + rules.CHARGE_MINUTES;
  rules.expirePendingCharges(model, charge.ticket);
  charge.ticket.expiresAt = Math.max(charge.ticket.expiresAt, expiresAt);
  model.charges.push({ ...charge, id, expiresAt, status: 'pending', method: 'qr', userId: client.user.id });
}

export async function sellTicket(model, system, step) {
  const ticket = pickTicket(model, step, rules.isUnpaid);
  if (ticket === undefined) return;
  const client = pickClient(system, step, ticket);
  const isBooking = ticket.status === 'booked' && rules.isActive(model, ticket);
  const isAllowed =
    rules.isOnSale(model, ticket) && (isBooking || rules.isOwnHold(model, ticket, client.user.id));
  const payment = buildPaymentInput(step.channel);
  const body = await expectDecision(isAllowed, requestSale(client, ticket, { payment }));
  if (body === null) return;

  const amountCents = ticket.seatFareCents * ticket.seatNumbers.length;
  if (step.channel === 'gateway') return startCharge(model, client, body, { ticket, amountCents });
  rules.completeSale(model, ticket, { ...payment, userId: client.user.id, amountCents });
  return isBooking ? 'sale of a booking' : `${step.channel} sale`;
}

export async function rescheduleTicket(model, system, step) {
  const oldTicket = pickTicket(model, step, (ticket) => rules.isIssued(model, ticket));
  if (oldTicket === undefined) return;
  const client = pickClient(system, step);
  const otherTrips = model.trips.filter((trip) => trip !== oldTicket.trip);
  const holdStep = { targetIndex: step.optionIndex, isUnfiltered: false };
  const selection = pickSelection(
    model,
    holdStep,
    otherTrips,
    oldTicket.segment,
    oldTicket.seatNumbers.length,
  );
  const ticket = await createHold(model, client, selection);
  if (ticket === null) return;

  const isAllowed =
    rules.canReschedule(model, oldTicket, ticket) &&
    (oldTicket.status === 'sold' || rules.isBookingOpen(model, ticket));
  const payment = buildPaymentInput(step.channel);
  const body = await expectDecision(isAllowed, requestReschedule(client, oldTicket, ticket, { payment }));
  if (body === null) return;

  const amountCents = rules.calculateDifferenceCents(oldTicket, ticket);
  if (amountCents > 0 && step.channel === 'gateway') {
    return startCharge(model, client, body, { ticket, oldTicket, amountCents });
  }
  rules.replaceTicket(model, oldTicket, ticket);
  if (amountCents > 0) {
    rules.completeSale(model, ticket, { ...payment, userId: client.user.id, amountCents });
    return 'reschedule to a higher fare';
  }
  if (oldTicket.trip.cancelledAt !== null) return 'reschedule from a cancelled trip';
  if (ticket.status === 'booked') return 'reschedule of a booking';
  return amountCents < 0 ? 'reschedule to a lower fare' : 'reschedule at the same fare';
}

/** The customer pays a code, also an expired one. Two callbacks and a poll then report it concurrently. */
export async function payCharge(model, { company }, step) {
  const unpaidCharges = model.charges.filter(({ status }) => status !== 'paid');
  // A fare difference is paid first, because few reschedules have one.
  const charge =
    unpaidCharges.find(({ oldTicket }) => oldTicket) ?? pickItem(unpaidCharges, step.targetIndex);
  if (charge === undefined) return;
  await setChargeStatus(company, charge.id, 'paid', { shouldSendCallback: false });
  const statuses = await Promise.all([
    sendGatewayCallback(company, charge.id),
    sendGatewayCallback(company, charge.id),
    company.agent.post(`/v1/payments/${charge.id}/poll`).then((response) => response.status),
  ]);
  expect(statuses).toEqual([200, 200, 200]);

  const { ticket, oldTicket, amountCents } = charge;
  const isOverpayment = !rules.canCompleteCharge(model, charge);
  charge.status = 'paid';
  if (isOverpayment) {
    rules.recordMoney(model, charge);
    ticket.refunds.push({ method: 'qr', amountCents, status: 'due' });
    return model.now >= charge.expiresAt ? 'late payment' : 'overpayment';
  }
  if (oldTicket !== undefined) rules.replaceTicket(model, oldTicket, ticket);
  rules.completeSale(model, ticket, charge);
  return oldTicket === undefined ? 'gateway sale' : 'gateway reschedule';
}

export async function changeSeat(model, system, step) {
  const ticket = pickTicket(model, step, (candidate) => rules.isIssued(model, candidate));
  if (ticket === undefined) return;
  const client = pickClient(system, step);
  const [seatNumber, ...otherSeatNumbers] = ticket.seatNumbers;
  const newSeatNumber = pickItem(ticket.trip.layout.seatNumbers, step.optionIndex);
  const { seatMapVersion } = await getSeatMap(client, ticket.trip);
  const isAllowed =
    rules.isIssued(model, ticket) &&
    rules.isOnSale(model, ticket) &&
    rules.listFreeSeats(model, ticket).includes(newSeatNumber);
  const request = client.post(`/v1/tickets/${ticket.id}/change-seat`, {
    seatNumber,
    newSeatNumber,
    seatMapVersion,
  });
  if (!(await expectDecision(isAllowed, request))) return;

  rules.assignSeats(model, ticket, [newSeatNumber, ...otherSeatNumbers]);
  return 'seat change';
}

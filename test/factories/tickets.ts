import { readBody } from '../api-client';
import { createLayout, createTrip } from './network';

function getSegment(trip, { fromIndex = 0, toIndex = trip.stops.length - 1 } = {}) {
  return { fromStopId: trip.stops[fromIndex].stopId, toStopId: trip.stops[toIndex].stopId };
}

/** `stopIndexes` is `{ fromIndex, toIndex }`, and defaults to the whole trip. */
export function getSeatMap(client, trip, stopIndexes) {
  return readBody(client.get(`/v1/trips/${trip.id}/seat-map`, getSegment(trip, stopIndexes)));
}

export async function getSeat(client, trip, seatNumber, stopIndexes) {
  const { seats } = await getSeatMap(client, trip, stopIndexes);
  return seats.find((seat) => seat.seatNumber === seatNumber);
}

/** Builds the body of a hold from the current seat map. */
export async function buildHoldInput(client, trip, { fromIndex, toIndex, ...fields } = {}) {
  const segment = getSegment(trip, { fromIndex, toIndex });
  const { seatMapVersion } = await getSeatMap(client, trip);
  return {
    tripId: trip.id,
    ...segment,
    boardingStopId: segment.fromStopId,
    droppingStopId: segment.toStopId,
    seatNumbers: ['A1'],
    seatMapVersion,
    ...fields,
  };
}

export async function requestHold(client, trip, options) {
  return client.post('/v1/tickets', await buildHoldInput(client, trip, options));
}

export function buildPassengers(ticket, fields) {
  return ticket.seatNumbers.map((seatNumber) => ({
    seatNumber,
    name: 'Nusrat Jahan',
    phone: '01700000123',
    gender: 'female',
    ...fields,
  }));
}

export function requestSale(client, ticket, fields, headers) {
  return client.post(
    `/v1/tickets/${ticket.id}/sell`,
    { passengers: buildPassengers(ticket), payment: { method: 'cash' }, ...fields },
    headers,
  );
}

/** Holds seat A1 on a new trip as the company's agent, unless the options say otherwise. */
export async function createHold(
  company,
  { client = company.agent, trip, hoursUntilDeparture, ...options } = {},
) {
  return readBody(requestHold(client, trip ?? (await createTrip(company, { hoursUntilDeparture })), options));
}

/** Takes the options of `createHold`, `payment`, and either `passengers` or `passenger` fields for every seat. */
export async function createSoldTicket(
  company,
  { passenger, passengers, payment = { method: 'cash' }, ...options } = {},
) {
  const hold = await createHold(company, options);
  const fields = { passengers: passengers ?? buildPassengers(hold, passenger), payment };
  return readBody(requestSale(options.client ?? company.agent, hold, fields));
}

export function getTicket(client, ticket) {
  return readBody(client.get(`/v1/tickets/${ticket.id}`));
}

export function requestBooking(client, ticket, fields) {
  return client.post(`/v1/tickets/${ticket.id}/book`, { passengers: buildPassengers(ticket), ...fields });
}

/** Takes the options of `createSoldTicket`, except `payment`. */
export async function createBooking(company, { passenger, passengers, ...options } = {}) {
  const hold = await createHold(company, options);
  const fields = { passengers: passengers ?? buildPassengers(hold, passenger) };
  return readBody(requestBooking(options.client ?? company.agent, hold, fields));
}

/** Creates the gateway charge of the ticket's latest payment, and resolves to that payment. */
export function createGatewayCharge(client, ticket, fields) {
  return readBody(client.post(`/v1/payments/${ticket.payments.at(-1).id}/charge`, fields));
}

/** Starts a QR sale of a hold or booking, and resolves to its pending payment. The company needs a gateway. */
export async function createPendingCharge(client, ticket) {
  return createGatewayCharge(
    client,
    await readBody(requestSale(client, ticket, { payment: { method: 'qr' } })),
  );
}

export function requestCancellation(client, ticket, fields) {
  return client.post(`/v1/tickets/${ticket.id}/cancel`, fields);
}

export function cancelTicket(client, ticket, fields) {
  return readBody(requestCancellation(client, ticket, fields));
}

export function requestRefund(client, ticket, fields) {
  return client.post(`/v1/tickets/${ticket.id}/refund`, { method: 'cash', ...fields });
}

export function refundTicket(client, ticket, fields) {
  return readBody(requestRefund(client, ticket, fields));
}

export function requestPayout(client, refund, fields) {
  return client.post(`/v1/refunds/${refund.id}/pay`, { method: 'cash', ...fields });
}

export function requestReschedule(client, ticket, hold, fields) {
  return client.post(`/v1/tickets/${ticket.id}/reschedule`, { heldTicketId: hold.id, ...fields });
}

/** Takes the options of `createHold`, and `payment`. The seat numbers default to the ticket's. */
export async function rescheduleTicket(company, ticket, { payment, ...options } = {}) {
  const hold = await createHold(company, { seatNumbers: ticket.seatNumbers, ...options });
  return readBody(requestReschedule(options.client ?? company.agent, ticket, hold, { payment }));
}

/** Creates a trip on the company's route, with a coach layout of its own that costs `fareCents` end to end. */
export async function createTripWithFare(company, fareCents, { coachType, ...tripOptions } = {}) {
  const layout = await createLayout(company, {
    name: coachType ?? `Coach type ${(company.tripCount ?? 0) + 1}`,
  });
  await readBody(
    company.admin.post('/v1/fares', {
      routeId: company.route.id,
      fromStopId: company.stops[0].id,
      toStopId: company.stops.at(-1).id,
      amountCents: fareCents,
      layoutId: layout.id,
    }),
  );
  return createTrip(company, { layoutId: layout.id, ...tripOptions });
}

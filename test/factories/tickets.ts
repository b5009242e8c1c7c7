import { readBody } from '../api-client';
import { createTrip } from './network';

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

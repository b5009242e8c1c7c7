import { readBody } from '../api-client';
import { createTestCompany } from './companies';
import { createLayout, createTrip } from './network';

/** `tripFields` are the options of `createTrip`. */
export async function createCompanyWithTrip(tripFields) {
  const company = await createTestCompany();
  return { company, trip: await createTrip(company, tripFields) };
}

export function getTrip(client, trip) {
  return readBody(client.get(`/v1/trips/${trip.id}`));
}

export function getManifest(company, trip) {
  return readBody(company.supervisor.get(`/v1/trips/${trip.id}/manifest`));
}

export function requestBoardingStart(client, trip, stopIndex = 0) {
  return client.post(`/v1/trips/${trip.id}/start-boarding`, { stopId: trip.stops[stopIndex].stopId });
}

export function startBoarding(company, trip, stopIndex) {
  return readBody(requestBoardingStart(company.supervisor, trip, stopIndex));
}

export function markDeparted(company, trip, stopIndex = 0) {
  return readBody(
    company.supervisor.post(`/v1/trips/${trip.id}/depart`, { stopId: trip.stops[stopIndex].stopId }),
  );
}

export function requestSeatBlock(client, trip, fields) {
  return client.post(`/v1/trips/${trip.id}/block-seats`, {
    seatNumbers: ['A1'],
    reason: 'Broken seat',
    ...fields,
  });
}

export function blockSeats(company, trip, fields) {
  return readBody(requestSeatBlock(company.supervisor, trip, fields));
}

export function requestCost(client, trip, fields, headers) {
  return client.post(`/v1/trips/${trip.id}/costs`, { type: 'fuel', amountCents: 20_000, ...fields }, headers);
}

/** Records 200.00 of fuel, paid by the office, unless `fields` say otherwise. */
export function createCost(company, trip, fields) {
  return readBody(requestCost(company.supervisor, trip, fields));
}

export function listCosts(company, trip) {
  return readBody(company.supervisor.get(`/v1/trips/${trip.id}/costs`));
}

export function requestBoarding(client, trip, body) {
  return client.post(`/v1/trips/${trip.id}/board`, body);
}

export function boardTicket(company, ticket) {
  return readBody(requestBoarding(company.supervisor, { id: ticket.tripId }, { pnr: ticket.pnr }));
}

export function requestDelay(client, trip, delayMinutes, fromStopIndex = 0) {
  return client.post(`/v1/trips/${trip.id}/delay`, {
    stopId: trip.stops[fromStopIndex].stopId,
    delayMinutes,
  });
}

export function delayTrip(company, trip, delayMinutes, fromStopIndex) {
  return readBody(requestDelay(company.supervisor, trip, delayMinutes, fromStopIndex));
}

export function requestTripCancellation(client, trip, reason = 'Engine failure') {
  return client.post(`/v1/trips/${trip.id}/cancel`, { reason });
}

export function cancelTrip(company, trip) {
  return readBody(requestTripCancellation(company.supervisor, trip));
}

/** Creates a 36-seat layout, which lacks the default layout's seats J1 to J4. */
export function createSmallLayout(company) {
  return createLayout(company, { name: 'Non-AC', rowCount: 9 });
}

export function requestCoachChange(client, trip, layout, seatAssignments) {
  return client.post(`/v1/trips/${trip.id}/change-coach`, {
    layoutId: layout.id,
    coachNumber: '108',
    seatAssignments,
  });
}

/** Returns the search results from the stop at `stopIndex` to the route's last stop. */
export async function searchTripsFrom(company, stopIndex, date) {
  const query = {
    originStopId: company.stops[stopIndex].id,
    destinationStopId: company.stops.at(-1).id,
    date,
  };
  return (await readBody(company.agent.get('/v1/trips/search', query))).items;
}

import { readBody } from '../api-client';
import { createTestCompany } from './companies';
import { createTrip } from './network';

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

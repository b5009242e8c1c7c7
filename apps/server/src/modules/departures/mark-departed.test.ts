import { expect, test } from 'vitest';
import { TOMORROW } from '@bus/test/clock';
import {
  cancelTrip,
  createCompanyWithTrip,
  markDeparted,
  searchTripsFrom,
  startBoarding,
} from '@bus/test/factories/departures';
import { createStop } from '@bus/test/factories/network';
import { createHold, createSoldTicket, requestHold, requestSale } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function requestDeparture(client, trip, stopId = trip.stops[0].stopId) {
  return client.post(`/v1/trips/${trip.id}/depart`, { stopId });
}

test('the stop that the coach has left refuses sales', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await startBoarding(company, trip);

  await markDeparted(company, trip, 0);

  expect((await requestHold(company.agent, trip)).body.code).toBe('TRIP_DEPARTED');
});

test('the next stop still sells after the coach has left the first', async () => {
  const { company, trip } = await createCompanyWithTrip();

  await markDeparted(company, trip, 0);

  expect((await createSoldTicket(company, { trip, fromIndex: 1 })).status).toBe('sold');
});

test('search drops the trip only at the stop that it has left', async () => {
  const { company, trip } = await createCompanyWithTrip();

  await markDeparted(company, trip, 0);

  expect(await searchTripsFrom(company, 0, TOMORROW)).toEqual([]);
  expect(await searchTripsFrom(company, 1, TOMORROW)).toMatchObject([{ id: trip.id }]);
});

test('a hold made before the departure cannot be sold after it', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const hold = await createHold(company, { trip });

  await markDeparted(company, trip);

  expect((await requestSale(company.agent, hold)).body.code).toBe('TRIP_DEPARTED');
});

test.each([
  [0, 409],
  [1, 200],
])(
  'after the first departure, cancelling a ticket from stop %i gets a %i',
  async (fromIndex, expectedStatus) => {
    const { company, trip } = await createCompanyWithTrip();
    const ticket = await createSoldTicket(company, { trip, fromIndex });
    await markDeparted(company, trip, 0);

    const response = await company.agent.post(`/v1/tickets/${ticket.id}/cancel`);

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  [0, false],
  [1, true],
])(
  'after the first departure, a ticket from stop %i can be rescheduled: %s',
  async (fromIndex, isAllowed) => {
    const { company, trip } = await createCompanyWithTrip();
    const ticket = await createSoldTicket(company, { trip, fromIndex });
    const hold = await createHold(company, { hoursUntilDeparture: 50, fromIndex });
    await markDeparted(company, trip, 0);

    const response = await company.agent.post(`/v1/tickets/${ticket.id}/reschedule`, {
      heldTicketId: hold.id,
    });

    expect(response.body.status === 'sold').toBe(isAllowed);
  },
);

test('marking a stop departed also marks the earlier stops', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const { stops } = await markDeparted(company, trip, 1);

  expect(stops.map((stop) => stop.status)).toEqual(['departed', 'departed', 'scheduled']);
});

test('a cancelled trip cannot depart', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await cancelTrip(company, trip);

  expect((await requestDeparture(company.supervisor, trip)).body.code).toBe('TRIP_CANCELLED');
});

test('a stop that is not on the trip gets a 400', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const otherStop = await createStop(company, { name: 'Sylhet' });

  expect((await requestDeparture(company.supervisor, trip, otherStop.id)).status).toBe(400);
});

test('an agent cannot mark a departure', async () => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await requestDeparture(company.agent, trip)).status).toBe(403);
});

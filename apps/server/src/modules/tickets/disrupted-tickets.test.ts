import { expect, test } from 'vitest';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { cancelTrip, startBoarding } from '@bus/test/factories/departures';
import { createRoute, createTrip } from '@bus/test/factories/network';
import { createSoldTicket, requestRefund } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

/** Sells the first leg, which takes 30 minutes, of a trip that departs in 1 hour. */
async function sellShortLeg() {
  const company = await createTestCompany();
  const route = await createRoute(company, {
    name: 'Express',
    stops: company.stops,
    offsetsMinutes: [0, 30, 330],
    fares: [{ fromIndex: 0, toIndex: 1, amountCents: 10_000 }],
  });
  const trip = await createTrip(company, { routeId: route.id, hoursUntilDeparture: 1 });
  return { company, trip, ticket: await createSoldTicket(company, { trip, toIndex: 1 }) };
}

test('a passenger whose coach is cancelled while still boarding is refunded after the arrival time', async () => {
  const { company, trip, ticket } = await sellShortLeg();
  await startBoarding(company, trip, 0);
  await advanceClock({ hours: 2 });
  await cancelTrip(company, trip);

  const response = await requestRefund(company.agent, ticket);

  expect(response.body.refunds).toMatchObject([{ amountCents: 10_000, feeCents: 0 }]);
});

test('a passenger whose coach is cancelled while boarding at their dropping stop gets no refund', async () => {
  const { company, trip, ticket } = await sellShortLeg();
  await advanceClock({ hours: 2 });
  await startBoarding(company, trip, 1);
  await cancelTrip(company, trip);

  const response = await requestRefund(company.agent, ticket);

  expect(response.body.code).toBe('TRIP_DEPARTED');
});

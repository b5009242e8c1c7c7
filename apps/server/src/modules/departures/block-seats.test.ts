import { expect, test } from 'vitest';
import { blockSeats, createCompanyWithTrip, requestSeatBlock } from '@bus/test/factories/departures';
import { createSoldTicket, getSeat, requestHold } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function requestSeatUnblock(client, trip) {
  return client.post(`/v1/trips/${trip.id}/unblock-seats`, { seatNumbers: ['A1'] });
}

test('a blocked seat shows its reason on the seat map', async () => {
  const { company, trip } = await createCompanyWithTrip();

  await blockSeats(company, trip, { reason: 'Crew seat' });

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({
    status: 'blocked',
    blockReason: 'Crew seat',
  });
});

test('a blocked seat cannot be held on a later leg', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await blockSeats(company, trip);

  const response = await requestHold(company.agent, trip, { fromIndex: 1 });

  expect(response.body.code).toBe('SEAT_TAKEN');
});

test('a block that includes a sold seat blocks no seat', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, seatNumbers: ['A2'] });

  const response = await requestSeatBlock(company.supervisor, trip, { seatNumbers: ['A1', 'A2'] });

  expect(response.body.code).toBe('SEAT_TAKEN');
  expect((await getSeat(company.agent, trip, 'A1')).status).toBe('free');
});

test('a seat that is sold on the first leg can be blocked from the second stop', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, toIndex: 1 });

  await blockSeats(company, trip, { fromStopId: company.stops[1].id });

  expect((await getSeat(company.agent, trip, 'A1', { fromIndex: 1 })).status).toBe('blocked');
});

test('a seat that the layout lacks gets a 400', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestSeatBlock(company.supervisor, trip, { seatNumbers: ['Z9'] });

  expect(response.status).toBe(400);
});

test('a block requires a reason', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestSeatBlock(company.supervisor, trip, { reason: ' ' });

  expect(response.body.details.fields).toMatchObject([{ field: 'reason' }]);
});

test('an unblocked seat can be held again', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await blockSeats(company, trip);

  await requestSeatUnblock(company.supervisor, trip);

  expect((await requestHold(company.agent, trip)).status).toBe(201);
});

test('unblocking never frees a sold seat', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip });

  await requestSeatUnblock(company.supervisor, trip);

  expect((await getSeat(company.agent, trip, 'A1')).status).toBe('sold');
});

test.each([
  ['block', requestSeatBlock],
  ['unblock', requestSeatUnblock],
])('an agent cannot %s seats', async (_action, sendRequest) => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await sendRequest(company.agent, trip)).status).toBe(403);
});

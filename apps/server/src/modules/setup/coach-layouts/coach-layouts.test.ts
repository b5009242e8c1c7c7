import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { blockSeats } from '@bus/test/factories/departures';
import { buildLayoutInput, createLayout, createTrip, listItems } from '@bus/test/factories/network';
import { buildHoldInput, createHold, createSoldTicket, getSeatMap } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function removeLastRow(company) {
  return company.admin.patch(
    `/v1/coach-layouts/${company.layout.id}`,
    buildLayoutInput({ name: company.layout.name, rowCount: 9 }),
  );
}

test('seat numbers must be unique in any letter case', async () => {
  const { admin } = await createEmptyCompany();
  const cells = ['A1', 'a1'].map((seatNumber) => ({ type: 'seat', seatNumber }));

  const response = await admin.post('/v1/coach-layouts', { name: 'Van', rowCount: 1, columnCount: 2, cells });

  expect(response.body.details.fields).toMatchObject([{ field: 'cells' }]);
});

test('rowCount cannot change without matching cells', async () => {
  const { admin, layout } = await createTestCompany();

  const response = await admin.patch(`/v1/coach-layouts/${layout.id}`, { rowCount: 9 });

  expect(response.body.details.fields).toMatchObject([{ field: 'cells' }]);
});

test('removing free seats changes the seat map of a trip with tickets', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await createSoldTicket(company, { trip, seatNumbers: ['A1'] });

  await removeLastRow(company);

  expect((await getSeatMap(company.agent, trip)).seats).toHaveLength(36);
});

test('removing a sold seat is refused, naming the trip', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { seatNumbers: ['J1'] });

  const response = await removeLastRow(company);

  expect(response.body).toMatchObject({
    code: 'RECORD_IN_USE',
    details: { reason: 'seatsTaken', records: [{ id: ticket.tripId }] },
  });
});

test('a seat whose hold has expired can be removed', async () => {
  const company = await createTestCompany();
  await createHold(company, { seatNumbers: ['J1'] });
  await advanceClock({ minutes: 11 });

  expect((await removeLastRow(company)).status).toBe(200);
});

test('a seat is never both removed and concurrently held', async () => {
  const company = await createTestCompany();
  for (let index = 0; index < 10; index++) {
    company.layout = await createLayout(company, { name: `Layout ${index}` });
    const holdInput = await buildHoldInput(company.agent, await createTrip(company), { seatNumbers: ['J1'] });

    const responses = await Promise.all([
      company.agent.post('/v1/tickets', holdInput),
      removeLastRow(company),
    ]);

    expect(responses.filter((response) => response.status < 300)).toHaveLength(1);
  }
});

test('a layout with a future trip cannot be deleted', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);

  const response = await company.admin.delete(`/v1/coach-layouts/${company.layout.id}`);

  expect(response.body.details.records).toMatchObject([{ type: 'trip', id: trip.id }]);
});

test('a layout with its own fare cannot be deleted', async () => {
  const company = await createTestCompany();
  const [fare] = await listItems(company, '/v1/fares');
  await company.admin.patch(`/v1/fares/${fare.id}`, { layoutId: company.layout.id });

  const response = await company.admin.delete(`/v1/coach-layouts/${company.layout.id}`);

  expect(response.body.details.records).toMatchObject([{ type: 'fare', name: 'Dhaka – Chattogram' }]);
});

test('a past trip keeps the seat map of its deleted layout', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 1 });
  await advanceClock({ hours: 7 });

  await readBody(company.admin.delete(`/v1/coach-layouts/${company.layout.id}`));

  expect((await getSeatMap(company.agent, trip)).seats).toHaveLength(40);
});

test('a blocked seat cannot be removed', async () => {
  const company = await createTestCompany();
  await blockSeats(company, await createTrip(company), { seatNumbers: ['J1'] });

  expect((await removeLastRow(company)).body.code).toBe('RECORD_IN_USE');
});

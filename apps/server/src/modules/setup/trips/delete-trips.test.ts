import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip, createTripSeries, listItems } from '@bus/test/factories/network';
import { buildHoldInput, createHold, createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('deleting one trip keeps the rest of its series', async () => {
  const company = await createTestCompany();
  const [firstTrip, secondTrip, thirdTrip] = await createTripSeries(company);

  await company.admin.delete(`/v1/trips/${secondTrip.id}`);

  expect(await listItems(company, '/v1/trips')).toMatchObject([{ id: firstTrip.id }, { id: thirdTrip.id }]);
});

test('deleting the rest of a series keeps its earlier trips', async () => {
  const company = await createTestCompany();
  const [firstTrip, secondTrip] = await createTripSeries(company);

  await company.admin.delete(`/v1/trips/${secondTrip.id}?scope=restOfSeries`);

  expect(await listItems(company, '/v1/trips')).toMatchObject([{ id: firstTrip.id }]);
});

test('a ticket on a later trip refuses the deletion of a series, naming that trip', async () => {
  const company = await createTestCompany();
  const [firstTrip, secondTrip] = await createTripSeries(company);
  await createSoldTicket(company, { trip: await readBody(company.admin.get(`/v1/trips/${secondTrip.id}`)) });

  const response = await company.admin.delete(`/v1/trips/${firstTrip.id}?scope=restOfSeries`);

  expect(response.body).toMatchObject({
    code: 'RECORD_IN_USE',
    details: { records: [{ id: secondTrip.id }] },
  });
});

test('a cancelled ticket stays readable after its trip is deleted', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);
  await company.agent.post(`/v1/tickets/${hold.id}/release`);

  await readBody(company.admin.delete(`/v1/trips/${hold.tripId}`));

  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'cancelled' });
});

test('a trip is never both deleted and concurrently held', async () => {
  const company = await createTestCompany();
  for (let index = 0; index < 10; index++) {
    const trip = await createTrip(company);
    const holdInput = await buildHoldInput(company.agent, trip);

    const responses = await Promise.all([
      company.agent.post('/v1/tickets', holdInput),
      company.admin.delete(`/v1/trips/${trip.id}`),
    ]);

    expect(responses.filter((response) => response.status < 300)).toHaveLength(1);
  }
});

test('a refund that is due can be paid after its trip is deleted', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);
  const { refunds } = await readBody(company.agent.post(`/v1/tickets/${ticket.id}/cancel`));
  await readBody(company.admin.delete(`/v1/trips/${ticket.tripId}`));

  const response = await company.agent.post(`/v1/refunds/${refunds[0].id}/pay`, { method: 'cash' });

  expect(response.body.status).toBe('paid');
});

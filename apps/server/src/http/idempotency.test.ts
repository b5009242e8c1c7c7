import { advanceClock, runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import {
  buildHoldInput,
  buildPassengers,
  createHold,
  getTicket,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';

const server = setUpTestServer();

const KEY_HEADER = { 'idempotency-key': 'sale-1' };
const ABORT_PATH = '/v1/idempotency-keys/sale-1/abort';

async function createCompanyWithHold() {
  const company = await createTestCompany();
  const hold = await createHold(company);
  return {
    company,
    agent: company.agent,
    hold,
    sendSale: (fields) => requestSale(company.agent, hold, fields, KEY_HEADER),
  };
}

test('a request without an Idempotency-Key gets a 400 that names the header', async () => {
  const { agent, hold } = await createCompanyWithHold();

  const response = await server.app.inject({
    method: 'POST',
    url: `/v1/tickets/${hold.id}/release`,
    headers: { authorization: `Bearer ${agent.token}` },
  });

  expect(response.json()).toMatchObject({
    code: 'VALIDATION_FAILED',
    details: { fields: [{ field: 'idempotency-key' }] },
  });
});

test('a request repeated within 24 hours gets the first response', async () => {
  const { agent, sendSale } = await createCompanyWithHold();
  const firstResponse = await sendSale();
  await advanceClock({ hours: 24 });
  await runJobs();
  await agent.renewSession();

  const secondResponse = await sendSale();

  expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
});

test('concurrent duplicates all get the same ticket', async () => {
  const company = await createTestCompany();
  const input = await buildHoldInput(company.agent, await createTrip(company));

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => company.agent.post('/v1/tickets', input, KEY_HEADER)),
  );

  expect(new Set(responses.map(({ status, body }) => `${status} ${body.id}`))).toEqual(
    new Set([`201 ${responses[0].body.id}`]),
  );
});

test('a key used with a different body is refused', async () => {
  const { hold, sendSale } = await createCompanyWithHold();
  await sendSale();

  const response = await sendSale({ passengers: buildPassengers(hold, { name: 'Another Person' }) });

  expect(response).toMatchObject({ status: 409, body: { code: 'IDEMPOTENCY_KEY_REUSED' } });
});

test('the key of a refused request can be used again', async () => {
  const { hold, sendSale } = await createCompanyWithHold();
  await sendSale({ passengers: buildPassengers(hold, { seatNumber: 'J4' }) });

  const response = await sendSale();

  expect(response.status).toBe(200);
});

test('aborting a completed key returns its response', async () => {
  const { agent, sendSale } = await createCompanyWithHold();
  const sale = await sendSale();

  const response = await agent.post(ABORT_PATH);

  expect(response.body).toEqual({ status: 'completed', response: sale.body });
});

test('a request that arrives after its key was aborted is refused', async () => {
  const { agent, sendSale } = await createCompanyWithHold();
  await agent.post(ABORT_PATH);

  const response = await sendSale();

  expect(response).toMatchObject({ status: 409, body: { code: 'REQUEST_ABORTED' } });
});

test('an abort that races its request reports what happened to the ticket', async () => {
  const { agent, hold, sendSale } = await createCompanyWithHold();

  const [, abort] = await Promise.all([sendSale(), agent.post(ABORT_PATH)]);

  const expectedStatus = { completed: 'sold', aborted: 'held' }[abort.body.status];
  expect(await getTicket(agent, hold)).toMatchObject({ status: expectedStatus });
});

test("one user cannot read another user's stored response", async () => {
  const { company, sendSale } = await createCompanyWithHold();
  await sendSale();

  const response = await company.supervisor.post(ABORT_PATH);

  expect(response.body).toEqual({ status: 'aborted' });
});

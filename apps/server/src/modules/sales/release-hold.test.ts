import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold, createSoldTicket, getSeat } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('releasing a hold frees its seat without marking it cancelled', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const hold = await createHold(company, { trip });

  await company.agent.post(`/v1/tickets/${hold.id}/release`);

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free', wasCancelled: false });
});

test('a sold ticket cannot be released', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);

  const response = await company.agent.post(`/v1/tickets/${ticket.id}/release`);

  expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_TICKET_STATUS' } });
});

test('only the owner of a hold can release it', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);

  const response = await company.supervisor.post(`/v1/tickets/${hold.id}/release`);

  expect(response.status).toBe(403);
});

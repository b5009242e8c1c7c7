import { expect, test } from 'vitest';
import { advanceClock, runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold, createSoldTicket, getSeat, getTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function createCompanyWithHold() {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  return { company, trip, hold: await createHold(company, { trip }) };
}

test('a hold keeps its seat until the last second', async () => {
  const { company, trip } = await createCompanyWithHold();

  await advanceClock({ minutes: 9, seconds: 59 });
  await runJobs();

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'held' });
});

test('the seat of an expired hold is free before the job runs', async () => {
  const { company, trip } = await createCompanyWithHold();

  await advanceClock({ minutes: 10 });

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free', ticketId: null });
});

test('the job records the expiry once', async () => {
  const { company, hold } = await createCompanyWithHold();
  await advanceClock({ minutes: 10 });

  await runJobs();
  await runJobs();

  expect(await getTicket(company.agent, hold)).toMatchObject({
    status: 'cancelled',
    history: [{ type: 'held' }, { type: 'expired' }],
  });
});

test('the job leaves a seat that another ticket claimed after the expiry', async () => {
  const { company, trip } = await createCompanyWithHold();
  await advanceClock({ minutes: 10 });
  const ticket = await createSoldTicket(company, { trip });

  await runJobs();

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'sold', ticketId: ticket.id });
});

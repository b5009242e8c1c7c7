import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { setClock, START_TIME, TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

/** Earns 25.00 of commission on each of `saleDates`, and returns the last two periods. */
async function getLatestPeriods(period, saleDates) {
  const company = await createTestCompany({ fareCents: 50_000, agent: { commissionRate: 0.05 } });
  for (const date of saleDates) {
    await setClock(`${date}T09:00:00+06:00`);
    await createSoldTicket(company);
  }
  await setClock(START_TIME);
  return (await readBody(company.agent.get('/v1/reports/commission', { period }))).rows.slice(-2);
}

test('commission is summed by day', async () => {
  expect(await getLatestPeriods('day', ['2027-01-08', TODAY, TODAY])).toEqual([
    { fromDate: '2027-01-08', toDate: '2027-01-08', commissionCents: 2500 },
    { fromDate: TODAY, toDate: TODAY, commissionCents: 5000 },
  ]);
});

test('commission is summed by weeks that start on Monday', async () => {
  expect(await getLatestPeriods('week', ['2027-01-03', '2027-01-04', TODAY])).toEqual([
    { fromDate: '2026-12-28', toDate: '2027-01-03', commissionCents: 2500 },
    { fromDate: '2027-01-04', toDate: TODAY, commissionCents: 5000 },
  ]);
});

test('commission is summed by calendar month', async () => {
  expect(await getLatestPeriods('month', ['2026-12-31', '2027-01-01', TODAY])).toEqual([
    { fromDate: '2026-12-01', toDate: '2026-12-31', commissionCents: 2500 },
    { fromDate: '2027-01-01', toDate: TODAY, commissionCents: 5000 },
  ]);
});

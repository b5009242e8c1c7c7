import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { setClock, TODAY, TOMORROW } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { requestCost } from '@bus/test/factories/departures';
import { getDailyReport, getSalesReport, TODAY_RANGE } from '@bus/test/factories/money';
import { createTrip } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

const REPORT_REQUESTS = [
  ['/v1/reports/sales', { groupBy: 'date' }],
  ['/v1/reports/daily', {}],
  ['/v1/reports/export', { kind: 'date' }],
];

/** The agent sells for 500.00 and the supervisor for 1,000.00. */
async function createCompanyWithTwoSellers() {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);
  await createSoldTicket(company, { client: company.supervisor, seatNumbers: ['A1', 'A2'] });
  return company;
}

test.each([
  ['Asia/Dhaka', '+06:00'],
  ['America/Sao_Paulo', '-03:00'],
])('sales at 23:59 and 00:01 in %s fall on different days', async (timezone, utcOffset) => {
  await setClock(`${TODAY}T23:59:00${utcOffset}`);
  const company = await createTestCompany({ timezone, fareCents: 50_000 });
  await createSoldTicket(company);
  await setClock(`${TOMORROW}T00:01:00${utcOffset}`);
  await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  const { rows } = await getSalesReport(company.agent, 'date', { toDate: TOMORROW });

  expect(rows).toMatchObject([
    { key: TODAY, grossSalesCents: 50_000 },
    { key: TOMORROW, grossSalesCents: 100_000 },
  ]);
});

test('a 31-day report has a row for every date', async () => {
  const company = await createTestCompany();

  const { rows } = await getSalesReport(company.agent, 'date', {
    fromDate: '2027-01-01',
    toDate: '2027-01-31',
  });

  expect(rows).toHaveLength(31);
});

test.each(REPORT_REQUESTS)('%s refuses a 32-day range and names the limit', async (path, query) => {
  const company = await createTestCompany();

  const response = await company.agent.get(path, { ...query, fromDate: '2027-01-01', toDate: '2027-02-01' });

  expect(response.status).toBe(400);
  expect(response.body.details.fields).toEqual([
    { field: 'toDate', message: expect.stringContaining('31 days') },
  ]);
});

test.each([{ toDate: '2027-01-08' }, { fromDate: '2027-02-30' }, { groupBy: 'week' }, { agentId: 'agent' }])(
  'the query %o is refused',
  async (query) => {
    const company = await createTestCompany();

    const response = await company.admin.get('/v1/reports/sales', {
      groupBy: 'date',
      ...TODAY_RANGE,
      ...query,
    });

    expect(response.body.code).toBe('VALIDATION_FAILED');
  },
);

test("an agent's report has only their own sales", async () => {
  const company = await createCompanyWithTwoSellers();

  expect((await getSalesReport(company.agent, 'date')).totals.grossSalesCents).toBe(50_000);
});

test("a supervisor's report has the sales of every user of their company only", async () => {
  const [company] = await Promise.all([createCompanyWithTwoSellers(), createCompanyWithTwoSellers()]);

  expect((await getSalesReport(company.supervisor, 'date')).totals.grossSalesCents).toBe(150_000);
});

test('a supervisor filters by agentId', async () => {
  const company = await createCompanyWithTwoSellers();

  const report = await getSalesReport(company.supervisor, 'date', { agentId: company.agent.user.id });

  expect(report).toMatchObject({ agentName: 'Arif Hossain', totals: { grossSalesCents: 50_000 } });
});

test.each([...REPORT_REQUESTS, ['/v1/transactions', {}]])(
  "%s refuses an agent another user's agentId",
  async (path, query) => {
    const company = await createTestCompany();

    const response = await company.agent.get(path, {
      ...query,
      ...TODAY_RANGE,
      agentId: company.supervisor.user.id,
    });

    expect(response.status).toBe(403);
  },
);

test("another company's agentId is not found", async () => {
  const [company, otherCompany] = await Promise.all([createTestCompany(), createTestCompany()]);

  const response = await company.admin.get('/v1/reports/daily', {
    ...TODAY_RANGE,
    agentId: otherCompany.agent.user.id,
  });

  expect(response.status).toBe(404);
});

test('the counter report lists the highest net sales first', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Uttara counter', stopId: company.stops[0].id }),
  );
  const client = await createSignedInUser(company, { counterId: counter.id });
  await createSoldTicket(company);
  await createSoldTicket(company, { client, seatNumbers: ['A1', 'A2'] });

  const { rows } = await getSalesReport(company.supervisor, 'counter');

  expect(rows).toMatchObject([
    { key: counter.id, name: 'Uttara counter', netSalesCents: 100_000 },
    { key: company.counter.id, name: 'Sayedabad counter', netSalesCents: 50_000 },
  ]);
});

test.each([
  ['counter', 'counterId'],
  ['coach', 'coachNumber'],
])('each row of the %s report equals the daily report filtered by its %s', async (groupBy, filterName) => {
  const company = await createCompanyWithTwoSellers();
  await readBody(requestCost(company.admin, await createTrip(company)));

  const { rows } = await getSalesReport(company.admin, groupBy);
  const details = await Promise.all(
    rows.map((row) => getDailyReport(company.admin, { [filterName]: row.key })),
  );

  expect(rows.length).toBeGreaterThan(1);
  expect(rows).toMatchObject(details.map((detail) => detail.totals));
});

import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { START_TIME, TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { exportWorkbook, TODAY_RANGE } from '@bus/test/factories/money';
import { createTrip } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { readTable } from '@bus/test/read-workbook';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

const server = setUpTestServer();

test('the file name states the report and its dates', async () => {
  const company = await createTestCompany();

  const file = await readBody(
    company.agent.get('/v1/reports/export', { kind: 'coach', fromDate: '2027-01-03', toDate: TODAY }),
  );

  expect(file.fileName).toBe('sales-by-coach_2027-01-03_2027-01-09.xlsx');
});

test.each(['=1+1', '@SUM(A1)', 'সালমা আক্তার'])('the user name %s stays text', async (displayName) => {
  const company = await createTestCompany({ agent: { displayName } });
  await createSoldTicket(company);

  const workbook = await exportWorkbook(company.supervisor, 'daily');

  expect(readTable(workbook.Transactions)).toMatchObject([{ Staff: displayName }]);
});

test('a coach number keeps its leading zeros', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { trip: await createTrip(company, { coachNumber: '007' }) });

  const workbook = await exportWorkbook(company.agent, 'coach');

  expect(readTable(workbook['Sales by coach'])[0].Coach).toBe('007');
});

test('an amount is a number in currency units', async () => {
  const company = await createTestCompany({ fareCents: 49_999 });
  await createSoldTicket(company);

  const workbook = await exportWorkbook(company.agent, 'counter');

  expect(readTable(workbook['Sales by counter'])[0]['Net sales']).toBe(499.99);
});

test('a daily export of more than 10,000 transactions is refused', async () => {
  const company = await createTestCompany();
  await sql`
    insert into ledger_entry (company_id, user_id, type, method, amount_cents, business_date, created_at)
    select ${company.id}, ${company.agent.user.id}, 'sale', 'cash', 100, ${TODAY}, ${START_TIME}
    from generate_series(1, 10001)`.execute(server.app.dependencies.db);

  const response = await company.agent.get('/v1/reports/export', { kind: 'daily', ...TODAY_RANGE });

  expect(response.body.code).toBe('EXPORT_TOO_LARGE');
});

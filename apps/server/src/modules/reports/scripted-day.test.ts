import { beforeAll, expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { setClock, START_TIME, TODAY, TOMORROW } from '@bus/test/clock';
import {
  exportWorkbook,
  getBalance,
  getDailyReport,
  getSalesReport,
  listTransactions,
} from '@bus/test/factories/money';
import { createScriptedDay } from '@bus/test/factories/scripted-day';
import { readTable } from '@bus/test/read-workbook';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

// Each term is a step in the table of createScriptedDay.
const AGENT_CASH_SALES_CENTS = 150_000 + 50_000 + 20_000;
const REFUNDS_CENTS = 45_000 + 10_000;
const AGENT_BALANCE_CENTS = AGENT_CASH_SALES_CENTS - REFUNDS_CENTS - 30_000 - 100_000;

const AGENT_FIGURES = {
  soldTicketCount: 5,
  grossSalesCents: AGENT_CASH_SALES_CENTS + 3 * 50_000,
  refundsCents: REFUNDS_CENTS,
  netCashCents: AGENT_CASH_SALES_CENTS - REFUNDS_CENTS,
  commissionCents: 7500 + 4 * 2500 - 2500 + 1000 - 500,
};

const COMPANY_FIGURES = {
  soldTicketCount: 6,
  grossSalesCents: AGENT_FIGURES.grossSalesCents + 70_000,
  refundsCents: REFUNDS_CENTS,
  netCashCents: AGENT_FIGURES.netCashCents + 70_000,
  commissionCents: AGENT_FIGURES.commissionCents + 7000,
};

const COMPANY_TOTALS = {
  ...COMPANY_FIGURES,
  netSalesCents: 440_000 - 55_000,
  transfersCents: 0,
  costsCents: 30_000,
  marginCents: 440_000 - 55_000 - 30_000,
};

const sumValues = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);

let company;

beforeAll(async () => {
  await setClock(START_TIME);
  company = await createScriptedDay();
});

test("the agent's dashboard has the agent's figures", async () => {
  expect(await readBody(company.agent.get('/v1/dashboard'))).toMatchObject(AGENT_FIGURES);
});

test("the company dashboard has the company's figures", async () => {
  expect(await readBody(company.admin.get('/v1/dashboard', { scope: 'company' }))).toMatchObject(
    COMPANY_FIGURES,
  );
});

test("the daily report totals the company's figures", async () => {
  expect((await getDailyReport(company.supervisor)).totals).toMatchObject(COMPANY_TOTALS);
});

test.each(['date', 'coach', 'counter'])("the %s report totals the company's figures", async (groupBy) => {
  expect((await getSalesReport(company.supervisor, groupBy)).totals).toMatchObject(COMPANY_TOTALS);
});

test.each(['date', 'coach', 'counter'])(
  "the agent's %s report totals the agent's figures",
  async (groupBy) => {
    expect((await getSalesReport(company.agent, groupBy)).totals).toMatchObject(AGENT_FIGURES);
  },
);

test('the daily report lists typed references apart from gateway-confirmed payments', async () => {
  expect((await getDailyReport(company.agent)).rows).toMatchObject([
    {
      channel: 'cash',
      soldTicketCount: 2,
      grossSalesCents: AGENT_CASH_SALES_CENTS,
      refundsCents: REFUNDS_CENTS,
    },
    { channel: 'card', soldTicketCount: 1, grossSalesCents: 50_000, refundsCents: 0 },
    { channel: 'qr', soldTicketCount: 1, grossSalesCents: 50_000, refundsCents: 0 },
    { channel: 'gateway', soldTicketCount: 1, grossSalesCents: 50_000, refundsCents: 0 },
  ]);
});

test('the qr channel lists only the typed QR reference', async () => {
  expect(await listTransactions(company.supervisor, { channel: 'qr' })).toMatchObject([
    { reference: 'TXN7788' },
  ]);
});

test('the coach report moves rescheduled fares and seats to the new coach', async () => {
  const { rows } = await getSalesReport(company.supervisor, 'coach', { toDate: TOMORROW });

  expect(rows).toMatchObject([
    { key: '301', marginCents: 350_000 - 45_000 - 2 * 50_000 - 30_000, loadFactor: 4 / 40 },
    { key: '302', marginCents: 70_000 + 50_000 + 20_000, loadFactor: 2 / 40 },
    { key: '303', marginCents: 50_000 - 10_000, loadFactor: 1 / 40 },
  ]);
});

test("a coach's transactions sum to its margin", async () => {
  const transactions = await listTransactions(company.supervisor, { coachNumber: '301' });

  expect(sumValues(transactions, 'amountCents')).toBe(175_000);
});

test('the counter report splits the figures by counter', async () => {
  expect((await getSalesReport(company.supervisor, 'counter')).rows).toMatchObject([
    { name: 'Sayedabad counter', ...AGENT_FIGURES },
    { name: 'Uttara counter', grossSalesCents: 70_000, refundsCents: 0, commissionCents: 7000 },
  ]);
});

test.each(['daily', 'date', 'coach', 'counter'])(
  "the %s export totals the company's figures",
  async (kind) => {
    const [summarySheet] = Object.values(await exportWorkbook(company.supervisor, kind));

    expect(readTable(summarySheet).at(-1)).toMatchObject({
      Tickets: 6,
      'Gross sales': 4400,
      Refunds: 550,
      'Net sales': 3850,
    });
  },
);

test('the export lists typed references apart from gateway-confirmed payments', async () => {
  const workbook = await exportWorkbook(company.supervisor, 'daily');

  expect(readTable(workbook['Typed references'])).toMatchObject([
    { Reference: '004411', Amount: 500 },
    { Reference: 'TXN7788', Amount: 500 },
  ]);
  expect(readTable(workbook['Confirmed by gateway'])).toMatchObject([{ Amount: 500 }]);
});

test("the agent's balance is explained by its terms", async () => {
  expect(await getBalance(company.agent)).toMatchObject({
    cashSalesCents: AGENT_CASH_SALES_CENTS,
    cashRefundsCents: REFUNDS_CENTS,
    cashCostsCents: 30_000,
    confirmedDepositsCents: 100_000,
    balanceCents: AGENT_BALANCE_CENTS,
  });
});

test("the agent's cash transactions sum to the balance", async () => {
  const transactions = await listTransactions(company.agent, { channel: 'cash' });

  expect(sumValues(transactions, 'amountCents')).toBe(AGENT_BALANCE_CENTS);
});

test.each(['day', 'week', 'month'])("the current %s has the agent's commission", async (period) => {
  const { rows } = await readBody(company.agent.get('/v1/reports/commission', { period }));

  expect(rows.at(-1)).toMatchObject({ toDate: TODAY, commissionCents: AGENT_FIGURES.commissionCents });
});

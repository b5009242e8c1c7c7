import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { setClock, START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { getBalance, getDailyReport } from '@bus/test/factories/money';
import {
  cancelTicket,
  createHold,
  createPendingCharge,
  createSoldTicket,
  getTicket,
  refundTicket,
  requestPayout,
  requestSale,
} from '@bus/test/factories/tickets';
import { enablePaymentGateway, setChargeStatus } from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

const YESTERDAY_RANGE = { fromDate: '2027-01-08', toDate: '2027-01-08' };

/** Sells a ticket for 500.00 and cancels it yesterday, which leaves its refund due. */
async function createRefundDueSinceYesterday(company) {
  await setClock('2027-01-08T18:00:00+06:00');
  const { refunds } = await cancelTicket(company.agent, await createSoldTicket(company));
  await setClock(START_TIME);
  return refunds[0];
}

/** Sells a ticket for 500.00 in cash. The passenger then also pays its cancelled charge. */
async function createOverpaidTicket(company) {
  await enablePaymentGateway(company);
  const hold = await createHold(company);
  const charge = await createPendingCharge(company.agent, hold);
  await readBody(requestSale(company.agent, hold));
  await setChargeStatus(company, charge.id, 'paid');
  return getTicket(company.agent, hold);
}

test("a refund paid today leaves yesterday's report unchanged", async () => {
  const company = await createTestCompany();
  const refund = await createRefundDueSinceYesterday(company);
  const expectedReport = await getDailyReport(company.supervisor, YESTERDAY_RANGE);

  await readBody(requestPayout(company.agent, refund));

  expect(expectedReport.totals.netSalesCents).toBe(50_000);
  expect(await getDailyReport(company.supervisor, YESTERDAY_RANGE)).toEqual(expectedReport);
});

test('a refund counts on the day that it is paid', async () => {
  const company = await createTestCompany();

  await readBody(requestPayout(company.agent, await createRefundDueSinceYesterday(company)));

  expect((await getDailyReport(company.agent)).totals).toMatchObject({
    refundsCents: 50_000,
    netSalesCents: -50_000,
    commissionCents: -2500,
  });
});

test('a refund counts against the user who pays it', async () => {
  const company = await createTestCompany();

  await refundTicket(company.supervisor, await createSoldTicket(company));

  const { totals } = await getDailyReport(company.admin, { agentId: company.supervisor.user.id });
  expect(totals.refundsCents).toBe(50_000);
});

test('an overpayment counts toward no sales figure', async () => {
  const company = await createTestCompany();

  await createOverpaidTicket(company);

  expect((await getDailyReport(company.agent)).totals).toMatchObject({
    overpaymentsCents: 50_000,
    soldTicketCount: 1,
    netSalesCents: 50_000,
    marginCents: 50_000,
  });
});

test('an overpayment refunded in cash is a term of the balance', async () => {
  const company = await createTestCompany();
  const { refunds } = await createOverpaidTicket(company);

  await readBody(requestPayout(company.supervisor, refunds[0]));

  expect(await getBalance(company.supervisor)).toMatchObject({
    cashRefundsCents: 0,
    cashOverpaymentRefundsCents: 50_000,
    balanceCents: -50_000,
  });
});

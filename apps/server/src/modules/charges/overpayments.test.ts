import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock, runJobs } from '@bus/test/clock';
import { OVERPAYMENT_REFUND, runJobsAfter, startQrSale, WITHOUT_CALLBACK } from '@bus/test/factories/charges';
import { listNotifications } from '@bus/test/factories/notifications';
import {
  createSoldTicket,
  getSeat,
  getTicket,
  requestPayout,
  requestSale,
} from '@bus/test/factories/tickets';
import { setChargeStatus } from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries, sumTicketLedger } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();

/** Sells a ticket for cash, then pays its cancelled charge. Returns the refund of that overpayment. */
async function createOverpayment(companyOptions) {
  const { company, ticket, payment } = await startQrSale(companyOptions);
  await requestSale(company.agent, ticket);
  await setChargeStatus(company, payment.id, 'paid');
  const { refunds } = await getTicket(company.agent, ticket);
  return { company, ticket, refund: refunds[0] };
}

test('a charge paid after expiry is an overpayment with a full refund due', async () => {
  const { company, ticket, payment } = await startQrSale();
  await runJobsAfter(15);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'cancelled',
    refunds: [OVERPAYMENT_REFUND],
  });
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { type: 'overpayment', amountCents: 50_000 },
  ]);
});

test('a paid charge does not take back a seat that another ticket claimed', async () => {
  const { company, trip, ticket, payment } = await startQrSale();
  await advanceClock({ minutes: 15 });
  const otherTicket = await createSoldTicket(company, { trip });

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'cancelled',
    refunds: [OVERPAYMENT_REFUND],
  });
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ ticketId: otherTicket.id });
});

test('a charge paid after departure is an overpayment', async () => {
  const { company, ticket, payment } = await startQrSale({ hoursUntilDeparture: 0.1 });
  await advanceClock({ minutes: 7 });

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});

test('a charge paid after the agent switched to cash is an overpayment', async () => {
  const { company, ticket, payment } = await startQrSale();
  await requestSale(company.agent, ticket);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'sold',
    refunds: [OVERPAYMENT_REFUND],
  });
  expect(await sumTicketLedger(server, ticket, 'sale')).toBe(50_000);
});

test('a payment of another amount sells nothing and is owed back', async () => {
  const { company, ticket, payment } = await startQrSale();

  await setChargeStatus(company, payment.id, 'paid', { amountCents: 100 });

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'held',
    refunds: [{ ...OVERPAYMENT_REFUND, amountCents: 100 }],
  });
});

test('a payment found just after its expiry is an overpayment if the trip was deleted', async () => {
  const { company, trip, ticket, payment } = await startQrSale();
  await advanceClock({ minutes: 15 });
  await readBody(company.admin.delete(`/v1/trips/${trip.id}`));

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});

test('a payment found just after its expiry is an overpayment if the seat left the layout', async () => {
  const { company, ticket, payment } = await startQrSale();
  await advanceClock({ minutes: 15 });
  const cells = company.layout.cells.with(0, { type: 'driver', seatNumber: null });
  await readBody(company.admin.patch(`/v1/coach-layouts/${company.layout.id}`, { cells }));

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});

test('cancelling a charge finds a payment whose callback was lost', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', WITHOUT_CALLBACK);
  await requestSale(company.agent, ticket);

  await runJobs();

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});

test.each(['agent', 'supervisor'])('an overpayment notifies the %s', async (role) => {
  const { company } = await createOverpayment();

  expect(await listNotifications(company[role])).toMatchObject([{ kind: 'late_payment' }]);
});

test('the refund limit does not apply to an overpayment', async () => {
  const { company, refund } = await createOverpayment({ agent: { refundLimitCents: 0 } });

  const response = await requestPayout(company.agent, refund, { method: 'qr', reference: 'R1' });

  expect(response.body.status).toBe('paid');
});

test('refunding an overpayment leaves the ticket sold', async () => {
  const { company, ticket, refund } = await createOverpayment();

  await readBody(requestPayout(company.supervisor, refund));

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold' });
});

test('refunding an overpayment reverses only its own ledger entry', async () => {
  const { company, ticket, refund } = await createOverpayment();

  await readBody(requestPayout(company.supervisor, refund));

  expect((await listTicketLedgerEntries(server, ticket)).slice(2)).toMatchObject([
    { type: 'overpayment', amountCents: 50_000 },
    { type: 'overpayment', amountCents: -50_000 },
  ]);
});

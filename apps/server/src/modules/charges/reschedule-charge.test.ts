import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock, runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { boardTicket, cancelTrip } from '@bus/test/factories/departures';
import {
  createGatewayCharge,
  createHold,
  createSoldTicket,
  createTripWithFare,
  getTicket,
  refundTicket,
  requestReschedule,
  rescheduleTicket,
} from '@bus/test/factories/tickets';
import { enablePaymentGateway, listCharges, setChargeStatus } from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

/** Starts a reschedule from a fare of 500.00 to one of 700.00, with a pending charge for the difference. */
async function startQrReschedule({ hoursUntilDeparture } = {}) {
  const company = await createTestCompany({ fareCents: 50_000 });
  await enablePaymentGateway(company);
  const oldTicket = await createSoldTicket(company, { hoursUntilDeparture });
  const hold = await createHold(company, { trip: await createTripWithFare(company, 70_000) });
  const newTicket = await readBody(
    requestReschedule(company.agent, oldTicket, hold, { payment: { method: 'qr' } }),
  );
  return { company, oldTicket, newTicket, payment: await createGatewayCharge(company.agent, newTicket) };
}

test('a reschedule completes when its difference is paid by QR', async () => {
  const { company, oldTicket, newTicket, payment } = await startQrReschedule();

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, oldTicket)).toMatchObject({ status: 'rescheduled' });
  expect(await getTicket(company.agent, newTicket)).toMatchObject({
    status: 'sold',
    passengers: oldTicket.passengers,
    payments: [{ method: 'qr', status: 'paid', amountCents: 20_000 }],
  });
});

test('the old ticket is unchanged when the charge expires', async () => {
  const { company, oldTicket } = await startQrReschedule();

  await advanceClock({ minutes: 15 });
  await runJobs();

  expect(await getTicket(company.agent, oldTicket)).toEqual(oldTicket);
});

test('a charge that started before the 2-hour cutoff completes after it', async () => {
  const { company, newTicket, payment } = await startQrReschedule({ hoursUntilDeparture: 2 });
  await advanceClock({ minutes: 5 });

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, newTicket)).toMatchObject({ status: 'sold' });
});

test.each([
  ['was refunded', (company, ticket) => refundTicket(company.agent, ticket)],
  ['was rescheduled to a third trip', (company, ticket) => rescheduleTicket(company, ticket)],
  ['was used to board', boardTicket],
  ['lost its trip to a cancellation', (company, ticket) => cancelTrip(company, { id: ticket.tripId })],
])('a difference paid after the old ticket %s is an overpayment', async (_description, changeTicket) => {
  const { company, oldTicket, newTicket, payment } = await startQrReschedule();
  await changeTicket(company, oldTicket);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, newTicket)).toMatchObject({
    status: 'held',
    refunds: [{ kind: 'overpayment', amountCents: 20_000 }],
  });
});

test("cancelling the old ticket's trip cancels the charge for its surcharge", async () => {
  const { company, oldTicket } = await startQrReschedule();

  await cancelTrip(company, { id: oldTicket.tripId });
  await runJobs();

  expect(await listCharges(company)).toMatchObject([{ status: 'cancelled' }]);
});

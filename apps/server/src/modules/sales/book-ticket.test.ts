import { expect, test } from 'vitest';
import { advanceClock, runJobs } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import {
  createBooking,
  createHold,
  getSeat,
  getTicket,
  requestBooking,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();

test('a booking is unpaid and expires 2 hours before departure', async () => {
  const booking = await createBooking(await createTestCompany(), { hoursUntilDeparture: 5 });

  expect(booking).toMatchObject({ status: 'booked', payments: [], expiresAt: '2027-01-09T12:41:00+06:00' });
});

test('a booking is refused 2 hours before departure', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company, { hoursUntilDeparture: 2 });

  const response = await requestBooking(company.agent, hold);

  expect(hold.allowedActions).not.toContain('book');
  expect(response).toMatchObject({ status: 409, body: { code: 'BOOKING_CLOSED' } });
});

test('only the owner of a hold can book it', async () => {
  const company = await createTestCompany();

  const response = await requestBooking(company.supervisor, await createHold(company));

  expect(response.status).toBe(403);
});

test('an expired booking is cancelled with no fee and frees its seat', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 3 });
  const booking = await createBooking(company, { trip });

  await advanceClock({ hours: 1 });
  await runJobs();

  expect(await getTicket(company.agent, booking)).toMatchObject({ status: 'cancelled', refunds: [] });
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free' });
});

test('an expired booking cannot be confirmed before the expiry job runs', async () => {
  const company = await createTestCompany();
  const booking = await createBooking(company, { hoursUntilDeparture: 3 });
  await advanceClock({ hours: 1 });

  const response = await requestSale(company.agent, booking);

  expect(response.body.code).toBe('HOLD_EXPIRED');
});

test('the sale and commission of a booking go to the agent who takes the payment', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const seller = await createSignedInUser(company, { commissionRate: 0.1 });
  const booking = await createBooking(company);

  await requestSale(seller, booking, { passengers: undefined });

  expect(await listTicketLedgerEntries(server, booking)).toMatchObject([
    { type: 'sale', userId: seller.user.id, amountCents: 50_000 },
    { type: 'commission', userId: seller.user.id, amountCents: 5000 },
  ]);
});

test('a hold cannot be sold without passengers', async () => {
  const company = await createTestCompany();

  const response = await requestSale(company.agent, await createHold(company), { passengers: undefined });

  expect(response.body.details.fields).toMatchObject([{ field: 'passengers' }]);
});

import { expect, test } from 'vitest';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { boardTicket } from '@bus/test/factories/departures';
import { createTrip } from '@bus/test/factories/network';
import {
  cancelTicket,
  createBooking,
  createHold,
  createSoldTicket,
  createTripWithFare,
  getSeat,
  getTicket,
  requestRefund,
  requestReschedule,
  rescheduleTicket,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function buildRefusal(reason) {
  return { status: 409, body: { code: 'RESCHEDULE_NOT_ALLOWED', details: { reason } } };
}

test('the new ticket is sold to the same passengers', async () => {
  const company = await createTestCompany();
  const oldTicket = await createSoldTicket(company, { passenger: { idNumber: 'P123' } });

  const newTicket = await rescheduleTicket(company, oldTicket, { seatNumbers: ['B2'] });

  expect(newTicket).toMatchObject({
    status: 'sold',
    passengers: [{ ...oldTicket.passengers[0], seatNumber: 'B2' }],
  });
});

test('the rescheduled ticket and the new one link to each other', async () => {
  const company = await createTestCompany();
  const oldTicket = await createSoldTicket(company);

  const newTicket = await rescheduleTicket(company, oldTicket);

  expect(newTicket.replacesTicketId).toBe(oldTicket.id);
  expect(await getTicket(company.agent, oldTicket)).toMatchObject({
    status: 'rescheduled',
    replacedByTicketId: newTicket.id,
  });
});

test('a reschedule frees the old seat and sells the new one', async () => {
  const company = await createTestCompany();
  const [oldTrip, newTrip] = [await createTrip(company), await createTrip(company)];

  await rescheduleTicket(company, await createSoldTicket(company, { trip: oldTrip }), { trip: newTrip });

  expect(await getSeat(company.agent, oldTrip, 'A1')).toMatchObject({ status: 'free' });
  expect(await getSeat(company.agent, newTrip, 'A1')).toMatchObject({ status: 'sold' });
});

test('a cancelled passenger is not carried over', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  const newTicket = await rescheduleTicket(
    company,
    await cancelTicket(company.agent, ticket, { seatNumbers: ['A1'] }),
  );

  expect(newTicket).toMatchObject({
    totalFareCents: 50_000,
    passengers: [{ seatNumber: 'A2' }],
    refunds: [],
  });
});

test('the old ticket cannot be rescheduled again', async () => {
  const company = await createTestCompany();
  const oldTicket = await createSoldTicket(company);
  await rescheduleTicket(company, oldTicket);

  const response = await requestReschedule(company.agent, oldTicket, await createHold(company));

  expect(response).toMatchObject(buildRefusal('not_issued'));
});

test('the new ticket cannot be rescheduled again', async () => {
  const company = await createTestCompany();
  const newTicket = await rescheduleTicket(company, await createSoldTicket(company));

  const response = await requestReschedule(company.agent, newTicket, await createHold(company));

  expect(newTicket.allowedActions).not.toContain('reschedule');
  expect(response).toMatchObject(buildRefusal('already_rescheduled'));
});

test('a reschedule is allowed with exactly 2 hours remaining', async () => {
  const company = await createTestCompany();

  const newTicket = await rescheduleTicket(
    company,
    await createSoldTicket(company, { hoursUntilDeparture: 2 }),
  );

  expect(newTicket.status).toBe('sold');
});

test('a reschedule is refused with less than 2 hours remaining', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 2 });
  await advanceClock({ seconds: 1 });

  const response = await requestReschedule(company.agent, ticket, await createHold(company));

  expect(response).toMatchObject(buildRefusal('cutoff_passed'));
});

test.each([
  ['different_segment', { toIndex: 1 }],
  ['different_seat_count', { seatNumbers: ['A1', 'A2'] }],
])('a hold is refused for a %s', async (reason, holdOptions) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);

  const response = await requestReschedule(company.agent, ticket, await createHold(company, holdOptions));

  expect(response).toMatchObject(buildRefusal(reason));
});

test('a passenger who has boarded cannot be rescheduled', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 2 });
  await boardTicket(company, ticket);

  const response = await requestReschedule(company.agent, ticket, await createHold(company));

  expect(response).toMatchObject(buildRefusal('boarded'));
});

test('a ticket cannot replace itself', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);

  expect(await requestReschedule(company.agent, ticket, ticket)).toMatchObject(buildRefusal('same_trip'));
});

test('an expired hold leaves the old ticket unchanged', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);
  const hold = await createHold(company);
  await advanceClock({ minutes: 10 });

  const response = await requestReschedule(company.agent, ticket, hold);

  expect(response.body.code).toBe('HOLD_EXPIRED');
  expect(await getTicket(company.agent, ticket)).toEqual(ticket);
});

test('a booking stays a booking and takes the new price', async () => {
  const company = await createTestCompany();
  const trip = await createTripWithFare(company, 70_000);

  const newTicket = await rescheduleTicket(company, await createBooking(company), { trip });

  expect(newTicket).toMatchObject({ status: 'booked', totalFareCents: 70_000, payments: [] });
});

test('a booking cannot move to a trip whose booking has closed', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company, { hoursUntilDeparture: 1 });

  const response = await requestReschedule(company.agent, await createBooking(company), hold);

  expect(response.body.code).toBe('BOOKING_CLOSED');
});

test('of a refund racing a reschedule, exactly one takes effect', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);
  const hold = await createHold(company);

  await Promise.all([
    requestReschedule(company.agent, ticket, hold),
    requestRefund(company.supervisor, ticket),
  ]);

  const oldTicket = await getTicket(company.agent, ticket);
  const newTicket = await getTicket(company.agent, hold);
  expect([
    ['refunded', 1, 'held'],
    ['rescheduled', 0, 'sold'],
  ]).toContainEqual([oldTicket.status, oldTicket.refunds.length, newTicket.status]);
});

test('concurrent reschedules in opposite directions do not deadlock', async () => {
  const company = await createTestCompany();
  const trips = [await createTrip(company), await createTrip(company)];
  const pairs = [];
  for (const [index, seatNumber] of ['A1', 'A2', 'A3', 'A4', 'B1', 'B2'].entries()) {
    const seatNumbers = [seatNumber];
    const ticket = await createSoldTicket(company, { trip: trips[index % 2], seatNumbers });
    pairs.push([ticket, await createHold(company, { trip: trips[(index + 1) % 2], seatNumbers })]);
  }

  const responses = await Promise.all(
    pairs.map(([ticket, hold]) => requestReschedule(company.agent, ticket, hold)),
  );

  expect(responses.map((response) => response.status)).toEqual(pairs.map(() => 200));
});

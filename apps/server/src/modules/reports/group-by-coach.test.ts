import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import { cancelTrip, createCompanyWithTrip } from '@bus/test/factories/departures';
import { getSalesReport } from '@bus/test/factories/money';
import { createTrip } from '@bus/test/factories/network';
import { cancelTicket, createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

const TRIP_TODAY = { hoursUntilDeparture: 4 };
const FOUR_SEATS = ['A1', 'A2', 'A3', 'A4'];

const listCoachRows = async (client) => (await getSalesReport(client, 'coach')).rows;

test('a seat sold for one of two legs counts half in the load factor', async () => {
  const { company, trip } = await createCompanyWithTrip(TRIP_TODAY);

  await createSoldTicket(company, { trip, seatNumbers: FOUR_SEATS, toIndex: 1 });

  expect(await listCoachRows(company.supervisor)).toMatchObject([{ loadFactor: 2 / 40 }]);
});

test('a cancellation with a 100% fee lowers the load factor but not the sales', async () => {
  const company = await createTestCompany({ cancelRules: [{ minHoursBeforeDeparture: 0, feePercent: 100 }] });
  const ticket = await createSoldTicket(company, { ...TRIP_TODAY, seatNumbers: FOUR_SEATS });

  await cancelTicket(company.agent, ticket, { seatNumbers: ['A4'] });

  expect(await listCoachRows(company.supervisor)).toMatchObject([
    { loadFactor: 3 / 40, netSalesCents: 200_000 },
  ]);
});

test('a booking does not count in the load factor', async () => {
  const { company, trip } = await createCompanyWithTrip(TRIP_TODAY);

  await createBooking(company, { trip });

  expect(await listCoachRows(company.supervisor)).toMatchObject([{ tripCount: 1, loadFactor: 0 }]);
});

test("an empty trip lowers its coach's load factor", async () => {
  const { company, trip } = await createCompanyWithTrip(TRIP_TODAY);
  await createSoldTicket(company, { trip, seatNumbers: FOUR_SEATS });

  await createTrip(company, { hoursUntilDeparture: 13, coachNumber: trip.coachNumber });

  expect(await listCoachRows(company.supervisor)).toMatchObject([{ tripCount: 2, loadFactor: 4 / 80 }]);
});

test('a coach whose trips depart after the range has sales but no load factor', async () => {
  const company = await createTestCompany();

  await createSoldTicket(company, { hoursUntilDeparture: 30 });

  expect(await listCoachRows(company.supervisor)).toMatchObject([
    { netSalesCents: 50_000, tripCount: 0, loadFactor: null },
  ]);
});

test('a cancelled trip offers no seats', async () => {
  const { company, trip } = await createCompanyWithTrip(TRIP_TODAY);
  await createSoldTicket(company, { trip });

  await cancelTrip(company, trip);

  expect(await listCoachRows(company.supervisor)).toMatchObject([{ tripCount: 0, loadFactor: null }]);
});

test("an agent's report leaves out the coaches that they have no entries for", async () => {
  const { company } = await createCompanyWithTrip(TRIP_TODAY);

  expect(await listCoachRows(company.agent)).toEqual([]);
});

import { TODAY } from '@bus/test/clock';
import {
  blockSeats,
  boardTicket,
  cancelTrip,
  createCompanyWithTrip,
  createCost,
  createSmallLayout,
  delayTrip,
  markDeparted,
  startBoarding,
} from '@bus/test/factories/departures';
import { createLayout, createTrip } from '@bus/test/factories/network';
import { cancelTicket, createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { denyCamera, scanCode } from '../support/scanner';
import { captureQueryStates, captureScreen, captureWhenVisible, stallRequests } from '../support/screenshots';

const PASSENGERS = [
  { seatNumbers: ['A1'], name: 'Tanvir Hasan' },
  { seatNumbers: ['A2'], name: 'সালমা আক্তার', toIndex: 1 },
  { seatNumbers: ['A3'], name: 'Imran Kabir' },
  { seatNumbers: ['J1'], name: 'Farzana Rahman' },
  { seatNumbers: ['A2'], name: 'Rafiq Mia', fromIndex: 1 },
  { seatNumbers: ['J3'], name: 'Mosammat Rahima Begum Chowdhury Talukder Bhuiyan Majumder', fromIndex: 1 },
];

/** Creates today's 12:00 trip, which is boarding at its first stop. */
async function createBoardingTrip() {
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T12:00:00+06:00` });
  const tickets = [];
  for (const { name, ...options } of PASSENGERS) {
    tickets.push(await createSoldTicket(company, { trip, passenger: { name }, ...options }));
  }
  const booking = await createBooking(company, { trip, seatNumbers: ['B1'] });
  await startBoarding(company, trip);
  for (const ticket of tickets.slice(0, 2)) await boardTicket(company, ticket);
  return { company, trip, tickets, booking };
}

test('the departures of a day', async ({ openApp }) => {
  const { company } = await createBoardingTrip();
  const createTripAt = (time) => createTrip(company, { departAt: `${TODAY}T${time}:00+06:00` });
  await markDeparted(company, await createTripAt('09:45'));
  await delayTrip(company, await createTripAt('13:15'), 90);
  await cancelTrip(company, await createTripAt('15:00'));
  await createTripAt('23:30');
  const page = await openApp({ client: company.supervisor });
  await pressButton(page, 'See all');
  await captureWhenVisible(page, '5 of 40 seats', 'departures--default', { isMainScreen: true });
  await pressControl(page, 'radio', 'Mon 11 Jan');
  await captureWhenVisible(page, 'No departures on this day', 'departures--empty');
  await captureQueryStates(page, 'departures', '**/v1/departures*');
});

test('the manifest', async ({ openApp }) => {
  const { company, trip } = await createBoardingTrip();
  const page = await openApp({ client: company.supervisor, url: `/trips/${trip.id}` });
  await pressButton(page, 'Manifest');
  await captureWhenVisible(page, 'Tanvir Hasan', 'manifest--default', { isMainScreen: true });
  await pressButton(page, 'Seat A1, Tanvir Hasan, Boarded');
  await captureScreen(page, 'manifest--passenger');
  await pressButton(page, 'Close');
  await getText(page, /^Tap a passenger/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'manifest--extreme');
  await pressButton(page, 'Mark departed');
  await captureScreen(page, 'manifest--depart');
  await captureQueryStates(page, 'manifest', '**/v1/trips/*/manifest');
});

test("an agent's trip and empty boarding list", async ({ openApp }) => {
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T22:00:00+06:00` });
  await delayTrip(company, trip, 90);
  const page = await openApp({ client: company.agent, url: `/trips/${trip.id}` });
  await captureWhenVisible(page, 'Stops', 'trip--agent');
  await pressButton(page, 'Boarding list');
  await captureWhenVisible(page, 'No passengers yet', 'boarding-list--empty', { isMainScreen: true });
});

test('scan results', async ({ openApp }) => {
  const { company, trip, tickets, booking } = await createBoardingTrip();
  const scans = [
    ['boarded', /^A3 · Imran/, tickets[2]],
    ['already-boarded', 'Already boarded', tickets[0]],
    ['unpaid', 'Not paid', booking],
    ['wrong-stop', 'Wrong boarding point', tickets[4]],
    ['wrong-trip', 'Wrong trip', await createSoldTicket(company)],
    ['cancelled', 'Ticket cancelled', await cancelTicket(company.agent, tickets[3])],
  ];
  const page = await openApp({ client: company.agent, url: `/trips/${trip.id}/boarding` });
  await pressButton(page, 'Scan');
  for (const [state, expectedText, { pnr }] of scans) {
    await scanCode(page, pnr);
    await captureWhenVisible(page, expectedText, `boarding-scan--${state}`, {
      isMainScreen: state === 'wrong-trip',
    });
  }
  await denyCamera(page);
  await captureScreen(page, 'boarding-scan--denied');
});

test('delaying and cancelling a trip', async ({ openApp }) => {
  const { company, trip } = await createBoardingTrip();
  const page = await openApp({ client: company.supervisor, url: `/trips/${trip.id}` });
  await captureWhenVisible(page, 'Stops', 'trip--default', { isMainScreen: true });
  await pressButton(page, 'Delay');
  await pressButton(page, 'Save delay');
  await captureScreen(page, 'trip-delay--invalid');
  await pressControl(page, 'radio', '30 min');
  await captureScreen(page, 'trip-delay--default', { isMainScreen: true });
  await pressButton(page, 'Save delay');

  await pressButton(page, 'Cancel trip');
  await fillField(page, 'Reason', 'Engine failure');
  await captureScreen(page, 'trip-cancel--default');
  await pressButton(page, 'Yes, cancel trip');
  await captureWhenVisible(page, 'Still waiting', 'trip--cancelled');
  await captureQueryStates(page, 'trip', '**/v1/trips/*');
});

test('blocking seats', async ({ openApp }) => {
  const { company, trip } = await createBoardingTrip();
  await blockSeats(company, trip, { seatNumbers: ['A4'] });
  const page = await openApp({ client: company.supervisor, url: `/trips/${trip.id}/block-seats` });
  await pressButton(page, 'Seat C1, Free');
  await captureScreen(page, 'block-seats--default', { isMainScreen: true });
  await pressButton(page, 'Seat A4, Blocked');
  await captureScreen(page, 'block-seats--unblock');
  await pressButton(page, 'Close');
  await pressButton(page, 'Block 1 seat');
  await pressButton(page, 'Block');
  await captureScreen(page, 'block-seats--invalid');
  await captureQueryStates(page, 'block-seats', '**/v1/trips/*/seat-map*');
});

test('changing the coach', async ({ openApp }) => {
  const { company, trip } = await createBoardingTrip();
  await createSmallLayout(company);
  await createLayout(company, { name: 'Minibus', rowCount: 1 });
  const page = await openApp({ client: company.supervisor, url: `/trips/${trip.id}/coach` });
  await pressButton(page, /^Coach layout/);
  await pressControl(page, 'radio', /Non-AC/);
  await pressButton(page, /Farzana Rahman/);
  await captureScreen(page, 'change-coach--seat');
  await pressButton(page, 'Seat B2, Free');
  await captureScreen(page, 'change-coach--default', { isMainScreen: true });
  await pressButton(page, /^Coach layout/);
  await pressControl(page, 'radio', /Minibus/);
  await pressButton(page, 'Assign all');
  await captureScreen(page, 'change-coach--too-few-seats');
  await captureQueryStates(page, 'change-coach', '**/v1/trips/*');
});

test('departure costs', async ({ openApp }) => {
  const { company, trip } = await createBoardingTrip();
  const page = await openApp({ client: company.supervisor, url: `/trips/${trip.id}/costs` });
  await captureWhenVisible(page, 'No costs yet', 'costs--empty');
  await pressButton(page, 'Add cost');
  await pressButton(page, 'Save');
  await captureScreen(page, 'cost-form--invalid', { isMainScreen: true });

  await createCost(company, trip, { amountCents: 150_000, note: '14 litres' });
  await createCost(company, trip, { type: 'allowance', paidByUserId: company.agent.user.id });
  await page.reload();
  await captureWhenVisible(page, 'Fuel', 'costs--default', { isMainScreen: true });
  await pressButton(page, 'Add cost');
  await fillField(page, 'Amount', '1,500');
  await captureScreen(page, 'cost-form--duplicate');
  await page.reload();
  await pressButton(page, /Fuel/);
  await stallRequests(page, '**/v1/costs/*');
  await pressButton(page, 'Save');
  await captureScreen(page, 'cost-form--submitting');
  await pressButton(page, 'Delete cost');
  await captureScreen(page, 'cost-form--delete');
  await captureQueryStates(page, 'costs', '**/v1/trips/*/costs');
});

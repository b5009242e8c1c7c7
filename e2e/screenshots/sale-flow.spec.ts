import { getSeatMapUrl } from '@bus/test/app-urls';
import { advanceClock, setClock, START_TIME, TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createLayout, createRoute, createStop, createTrip } from '@bus/test/factories/network';
import { createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, getLabelled, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { chooseStop, fillPassenger, selectSeats } from '../support/sale-flow';
import { captureQueryStates, captureScreen, stallRequests } from '../support/screenshots';

const LONG_NAME = 'Mosammat Rahima Begum Chowdhury Talukder Bhuiyan Majumder Ali'.slice(0, 60);
const TEN_SEATS = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'B4', 'C1', 'C2'];

/** Creates a company with a week of sales and today's trips. */
async function createBusyCompany() {
  const company = await createTestCompany({ fareCents: 90_000 });
  for (const [index, seatCount] of [4, 6, 5, 8, 4, 9].entries()) {
    await setClock(`2027-01-0${index + 3}T09:00:00+06:00`);
    await createSoldTicket(company, { hoursUntilDeparture: 1, seatNumbers: TEN_SEATS.slice(0, seatCount) });
  }
  await setClock(START_TIME);
  const trip = await createTrip(company, { departAt: `${TODAY}T11:30:00+06:00` });
  for (const time of ['13:15', '23:30']) await createTrip(company, { departAt: `${TODAY}T${time}:00+06:00` });
  await createSoldTicket(company, { trip, seatNumbers: ['E1', 'E2', 'F3'], toIndex: 1 });
  await createSoldTicket(company, {
    trip,
    seatNumbers: ['A1', 'A2', 'A4', 'B1', 'B2', 'C3', 'C4', 'F4', 'G1'],
  });
  await createHold(company, { trip, seatNumbers: ['D3', 'D4'] });
  return { company, trip };
}

test('a sale from the dashboard to the ticket', async ({ openApp }) => {
  const { company } = await createBusyCompany();
  const page = await openApp({ client: company.agent });
  await getText(page, 'Next departures').waitFor();
  await captureScreen(page, 'dashboard--default', { isMainScreen: true });

  await pressControl(page, 'tab', 'Sell');
  await captureScreen(page, 'trip-search--prompt');
  await pressControl(page, 'radio', 'Chattogram');
  await getText(page, /^3 trips/).waitFor();
  await captureScreen(page, 'trip-search--default', { isMainScreen: true });

  await pressButton(page, /^11:30/);
  await selectSeats(page, ['C1', 'C2']);
  await captureScreen(page, 'seat-map--default', { isMainScreen: true });

  await pressButton(page, 'Continue');
  await pressButton(page, /^Sell ·/);
  await captureScreen(page, 'checkout--invalid');
  await fillField(page, 'Phone', '01700 000123');
  await getText(page, 'Returning').waitFor();
  await pressControl(page, 'radio', '৳2,000');
  await captureScreen(page, 'checkout--default', { isMainScreen: true });

  await pressButton(page, /^Sell ·/);
  await getText(page, 'Give change').waitFor();
  await captureScreen(page, 'ticket--sold', { isMainScreen: true });
  await captureQueryStates(page, 'ticket', '**/v1/tickets/*');
});

test('dashboard states', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).supervisor });
  await getText(page, 'No departures coming up').waitFor();
  await captureScreen(page, 'dashboard--empty');
  await captureQueryStates(page, 'dashboard', '**/v1/dashboard*');
});

test('trip search states', async ({ openApp }) => {
  const company = await createTestCompany();
  await createSoldTicket(company);
  const page = await openApp({ client: company.agent, url: '/sell' });
  await pressButton(page, /^To: /);
  await getText(page, 'Cumilla').waitFor();
  await captureScreen(page, 'trip-search--stop-picker');
  await pressButton(page, 'Close');
  await chooseStop(page, 'To', 'Cumilla');
  await getText(page, 'No trips on this day').waitFor();
  await captureScreen(page, 'trip-search--empty');
  await pressButton(page, 'Choose a date');
  await captureScreen(page, 'trip-search--calendar');
  await stallRequests(page, '**/v1/trips/search?*');
  await pressButton(page, '21');
  await captureScreen(page, 'trip-search--loading');
  await page.context().setOffline(true);
  await pressControl(page, 'radio', 'Fri 22 Jan');
  await captureScreen(page, 'trip-search--offline');
});

test('seat map states', async ({ openApp }) => {
  const { company, trip } = await createBusyCompany();
  const page = await openApp({ client: company.agent, url: getSeatMapUrl(trip) });
  for (const [button, state] of [
    [/^Sub-route/, 'sub-route'],
    [/^Boarding/, 'boarding-point'],
    ['Seat D3, Held', 'own-hold'],
  ]) {
    await pressButton(page, button);
    await captureScreen(page, `seat-map--${state}`);
    await pressButton(page, 'Close');
  }
  await captureQueryStates(page, 'seat-map', '**/seat-map?*');
});

test('checkout states', async ({ openApp }) => {
  const company = await createTestCompany();
  const hold = await createHold(company);
  const page = await openApp({ client: company.agent, url: `/tickets/${hold.id}/checkout` });
  await fillPassenger(page);
  await pressButton(page, 'Back');
  await captureScreen(page, 'checkout--discard');
  await pressButton(page, 'Keep editing');

  await advanceClock({ minutes: 10 });
  await pressButton(page, /^Sell ·/);
  await getLabelled(page, 'Hold seats again').waitFor();
  await captureScreen(page, 'checkout--expired');
  await pressButton(page, 'Hold seats again');

  await stallRequests(page, /\/(sell|abort)$/);
  await pressButton(page, /^Sell ·/);
  await captureScreen(page, 'checkout--submitting');
  await getText(page, 'Checking whether the ticket was sold').waitFor();
  await captureScreen(page, 'checkout--checking');
  await pressButton(page, 'Keep checking in the background');
  await captureScreen(page, 'checkout--checking-in-background');
  await page.unrouteAll();
  await getText(page, 'Your last sale didn’t go through').waitFor();
  await captureScreen(page, 'checkout--not-sold');
});

test('a sale with extreme values', async ({ openApp }) => {
  const company = await createTestCompany({ name: LONG_NAME });
  const stop = await createStop(company, {
    name: 'Bangabandhu Sheikh Mujib Safari Park Inter-District Terminal',
  });
  const fares = [{ fromIndex: 0, toIndex: 1, amountCents: 123_456_750 }];
  const route = await createRoute(company, {
    name: stop.name,
    stops: [company.stops[0], stop],
    offsetsMinutes: [0, 1845],
    fares,
  });
  const layout = await createLayout(company, { name: 'Double-deck business sleeper' });
  const trip = await createTrip(company, { routeId: route.id, layoutId: layout.id, hoursUntilDeparture: 3 });
  await createSoldTicket(company, {
    trip,
    seatNumbers: ['H1', 'H2', 'I1', 'I2', 'I3', 'I4', 'J1', 'J2', 'J3', 'J4'],
  });
  const page = await openApp({ client: company.agent });
  await getText(page, 'Next departures').waitFor();
  await captureScreen(page, 'dashboard--extreme', { isMainScreen: true });

  await pressButton(page, /^12:41/);
  await selectSeats(page, TEN_SEATS);
  await captureScreen(page, 'seat-map--extreme', { isMainScreen: true });
  await pressButton(page, 'Continue');
  await fillPassenger(page);
  await fillField(page, 'Name', LONG_NAME);
  await captureScreen(page, 'checkout--extreme', { isMainScreen: true });
  await pressButton(page, /^Sell ·/);
  await getText(page, 'Sale complete').waitFor();
  await captureScreen(page, 'ticket--extreme', { isMainScreen: true });
  await pressButton(page, 'New sale');
  await getText(page, /^1 trip/).waitFor();
  await captureScreen(page, 'trip-search--extreme', { isMainScreen: true });
});

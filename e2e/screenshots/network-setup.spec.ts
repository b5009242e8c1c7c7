import { TODAY } from '@bus/test/clock';
import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import {
  createLayout,
  createLongRoute,
  createRoute,
  createStop,
  createTrip,
  createTripSeries,
} from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, captureWhenVisible, stallRequests } from '../support/screenshots';

const LONG_NAME = 'Bangabandhu Bridge West Toll Plaza and Highway Rest Area Two';

async function captureUrl(page, url, expectedText, name, options) {
  await page.goto(url);
  await captureWhenVisible(page, expectedText, name, options);
}

test('the checklist and the empty lists', async ({ openApp }) => {
  const company = await createEmptyCompany();
  const page = await openApp({ client: company.admin });
  await getText(page, 'Finish setting up').waitFor();
  await captureScreen(page, 'dashboard--setup');
  for (const list of ['stops', 'routes', 'layouts', 'fares', 'trips', 'counters']) {
    await captureUrl(page, `/setup/${list}`, /^No /, `setup-${list}--empty`);
  }
  await page.goto('/setup/trips/new');
  await pressButton(page, 'Route: Choose');
  await captureWhenVisible(page, 'Add a route', 'setup-trip--no-routes');
  for (const name of ['Dhaka', 'Cumilla', 'Feni', 'Chattogram']) await createStop(company, { name });
  await captureUrl(page, '/sell', '4 added', 'trip-search--setup', { isMainScreen: true });
});

test('the setup home, stops and counters', async ({ openApp }) => {
  const company = await createTestCompany();
  await createStop(company, { name: LONG_NAME, isBoardingPoint: false });
  await createTrip(company);
  const page = await openApp({ client: company.admin });
  await captureUrl(page, '/sell', 'Set up', 'trip-search--no-counter');
  await captureUrl(page, '/setup', 'Network', 'setup-home--default', { isMainScreen: true });
  await captureUrl(page, '/setup/counters', 'Sayedabad counter', 'setup-counters--default');
  await pressButton(page, 'Add a counter');
  await pressButton(page, 'Save');
  await captureScreen(page, 'setup-counter--invalid');

  await captureUrl(page, '/setup/stops', 'Cumilla', 'setup-stops--default');
  await pressButton(page, /^Dhaka Sayedabad/);
  await getText(page, 'Delete stop').waitFor();
  await captureScreen(page, 'setup-stop--default');
  await pressButton(page, 'Delete stop');
  await captureScreen(page, 'setup-stop--delete');
  await pressButton(page, 'Delete');
  await getText(page, 'This is still in use').waitFor();
  await captureScreen(page, 'setup-stop--in-use');
  await pressButton(page, 'Close');
  await stallRequests(page, '**/v1/stops/*');
  await pressButton(page, 'Save');
  await captureScreen(page, 'setup-stop--submitting');
  await captureQueryStates(page, 'setup-stop', '**/v1/stops/*');
});

test('routes and coach layouts', async ({ openApp }) => {
  const company = await createTestCompany();
  await createLayout(company, { name: 'Non-AC', rowCount: 12 });
  const page = await openApp({ client: company.admin });
  await captureUrl(page, '/setup/routes/new', 'Stops and times', 'setup-route--new');
  await captureUrl(page, `/setup/routes/${company.route.id}/return`, 'Start', 'setup-route--return');
  await captureUrl(page, '/setup/routes', 'Dhaka – Chattogram', 'setup-routes--default');
  await pressButton(page, /^Dhaka – Chattogram/);
  await pressButton(page, 'Options for Cumilla');
  await captureScreen(page, 'setup-route--default', { isMainScreen: true });
  await pressButton(page, /^Travel time to Cumilla/);
  await captureScreen(page, 'setup-route--travel-time', { isMainScreen: true });
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a stop after this one');
  await fillField(page, 'Search, or type a new stop', 'Feni');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'setup-route--new-stop');

  await captureUrl(page, '/setup/layouts', 'Non-AC', 'setup-layouts--default');
  await pressButton(page, 'Add a coach layout');
  await pressControl(page, 'radio', '5 at back');
  await captureScreen(page, 'setup-layout--default', { isMainScreen: true });
  await pressButton(page, 'Seat J3');
  await captureScreen(page, 'setup-layout--cell');
  await pressControl(page, 'radio', 'Blocked');
  await pressButton(page, 'Done');
  await pressControl(page, 'radio', '2+1');
  await captureScreen(page, 'setup-layout--reset');
});

test('fares', async ({ openApp }) => {
  const company = await createTestCompany({ fareCents: 90_000 });
  const longRoute = await createLongRoute(company, 100);
  const page = await openApp({ client: company.admin });
  await captureUrl(page, '/setup/fares', 'No fares', 'setup-fares--default');
  await captureUrl(page, `/setup/routes/${longRoute.id}/fares`, 'No fare', 'setup-route-fares--long');
  await pressButton(page, /^Starting from/);
  await captureScreen(page, 'setup-route-fares--origins');

  await captureUrl(
    page,
    `/setup/routes/${company.route.id}/fares`,
    'to Cumilla',
    'setup-route-fares--default',
    { isMainScreen: true },
  );
  await pressButton(page, 'Fares for: All coaches');
  await pressControl(page, 'radio', /^AC/);
  await fillField(page, 'Fare from Dhaka Sayedabad to Chattogram', '1.500');
  await captureScreen(page, 'setup-route-fares--invalid');
});

test('trips', async ({ openApp }) => {
  const company = await createTestCompany();
  const route = await createRoute(company, { name: LONG_NAME, stops: company.stops });
  await createTripSeries(company, { fromDate: TODAY, toDate: '2027-01-31', time: '11:30' });
  await createTrip(company, { departAt: `${TODAY}T07:00:00+06:00` });
  await createTrip(company, { departAt: `${TODAY}T23:30:00+06:00`, routeId: route.id });
  const trip = await createTrip(company, { departAt: `${TODAY}T13:15:00+06:00` });
  await createSoldTicket(company, { trip });
  const page = await openApp({ client: company.admin, url: '/setup/trips/new' });
  await fillField(page, 'Coach number', '108');
  await pressButton(page, 'Departure time: Choose');
  await pressControl(page, 'radio', 'Hour 14');
  await captureScreen(page, 'setup-trip--time', { isMainScreen: true });
  await pressButton(page, 'Done');
  await pressControl(page, 'checkbox', 'Repeat every week');
  await getText(page, 'This adds 30 trips.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setup-trip--series', { isMainScreen: true });

  await page.goto(`/setup/trips/${trip.id}`);
  await pressButton(page, 'Delete trip');
  await pressButton(page, 'Delete');
  await getText(page, 'Seats are already taken').waitFor();
  await captureScreen(page, 'setup-trip--seats-taken');

  await captureUrl(page, '/setup/trips', '11:30', 'setup-trips--default', { isMainScreen: true });
  await pressButton(page, /^11:30/);
  await pressControl(page, 'radio', 'This and 22 later');
  await captureScreen(page, 'setup-trip--edit');
  await pressButton(page, 'Back');
  await captureQueryStates(page, 'setup-trips', /\/v1\/trips\?/);
});

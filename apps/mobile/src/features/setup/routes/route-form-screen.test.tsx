import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { listItems } from '@bus/test/factories/network';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

/** Opens the route Dhaka Sayedabad, Cumilla (135 minutes), Chattogram (330 minutes). */
async function renderRoute() {
  const company = await createTestCompany();
  await renderApp({ client: company.admin, url: '/setup/routes' });
  await pressButton(/^Dhaka – Chattogram/);
  return company;
}

/** Returns the company's first route by name. */
async function saveRoute(company) {
  await pressButton('Save');
  await screen.findByText('Saved');
  const [route] = await listItems(company, '/v1/routes');
  return route;
}

test('a route needs two stops', async () => {
  const company = await createEmptyCompany();
  await renderApp({ client: company.admin, url: '/setup/routes/new' });

  await pressButton('Save');

  expect(await screen.findByText('Add at least two stops.')).toBeOnTheScreen();
});

test('a new stop is created without leaving the form', async () => {
  const company = await renderRoute();
  await pressButton('Options for Cumilla');
  await pressButton('Add a stop after this one');
  await fillField('Search, or type a new stop', 'Feni');

  await pressButton('Add “Feni” as a new stop');
  await screen.findByLabelText('Options for Feni');

  const { stops } = await saveRoute(company);
  expect(stops.map((stop) => stop.name)).toEqual(['Dhaka Sayedabad', 'Cumilla', 'Feni', 'Chattogram']);
});

test('moving a stop keeps the times in order', async () => {
  const company = await renderRoute();
  await pressButton('Options for Cumilla');

  await pressButton('Move up');

  expect((await saveRoute(company)).stops).toMatchObject([
    { name: 'Cumilla', offsetMinutes: 0 },
    { name: 'Dhaka Sayedabad', offsetMinutes: 135 },
    { name: 'Chattogram', offsetMinutes: 330 },
  ]);
});

test('removing the first stop starts the times at the second', async () => {
  const company = await renderRoute();
  await pressButton('Options for Dhaka Sayedabad');

  await pressButton('Remove from the route');

  expect((await saveRoute(company)).stops.map((stop) => stop.offsetMinutes)).toEqual([0, 195]);
});

test('a changed travel time moves the later stops', async () => {
  const company = await renderRoute();
  await pressButton(/^Travel time to Cumilla/);
  await fillField('Hours', '3');

  await pressButton('Done');

  expect((await saveRoute(company)).stops.map((stop) => stop.offsetMinutes)).toEqual([0, 195, 390]);
});

test('the return route reverses the stops, times and fares', async () => {
  const company = await renderRoute();

  await pressButton('Create the return route');
  await screen.findByText('Use the same fares');

  expect(await saveRoute(company)).toMatchObject({
    name: 'Chattogram – Dhaka Sayedabad',
    stops: [{ offsetMinutes: 0 }, { offsetMinutes: 195 }, { offsetMinutes: 330 }],
    pricedSegmentCount: 3,
  });
});

test('a new route can continue to its return route', async () => {
  const company = await createTestCompany();
  await renderApp({ client: company.admin, url: '/setup/routes/new' });
  await pressButton('Add the first stop');
  await pressControl('radio', 'Cumilla');
  await pressButton('Add the next stop');
  await pressControl('radio', 'Chattogram');
  await pressControl('checkbox', 'Create the return route next');

  await pressButton('Save');

  expect(await screen.findByPlaceholderText('Chattogram – Cumilla')).toBeOnTheScreen();
});

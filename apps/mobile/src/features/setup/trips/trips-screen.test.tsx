import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { createTripSeries, listItems } from '@bus/test/factories/network';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function chooseTime(hour, minute) {
  await pressButton(/^Departure time/);
  await pressControl('radio', `Hour ${hour}`);
  await pressControl('radio', `Minute ${minute}`);
  await pressButton('Done');
}

async function renderNewTrip() {
  const company = await createTestCompany();
  await renderApp({ client: company.admin, url: '/setup/trips' });
  await screen.findByText('No trips on this day');
  await pressButton('Add a trip');
  await fillField('Coach number', '214');
  return company;
}

/** Opens the second of three daily trips at 08:00. */
async function renderSeriesTrip() {
  const company = await createTestCompany();
  await createTripSeries(company);
  await renderApp({ client: company.admin, url: '/setup/trips' });
  await pressControl('radio', 'Mon 11 Jan');
  await pressButton(/^08:00/);
  return company;
}

async function saveTrips(company) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return (await listItems(company, '/v1/trips')).map((trip) => trip.departAt);
}

test("a new trip appears in its day's list", async () => {
  await renderNewTrip();
  await chooseTime(14, 35);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^14:35.*Coach 214/ })).toBeOnTheScreen();
});

test('a series leaves out the weekdays that are turned off', async () => {
  const company = await renderNewTrip();
  await chooseTime(14, 0);
  await pressControl('checkbox', 'Repeat every week');

  await pressControl('checkbox', 'Sun');

  expect((await saveTrips(company)).slice(0, 2)).toEqual([
    '2027-01-09T14:00:00+06:00',
    '2027-01-11T14:00:00+06:00',
  ]);
});

test('a time that has passed shows under its field', async () => {
  await renderNewTrip();
  await chooseTime(6, 0);

  await pressButton('Save');

  expect(await screen.findByText('That time has passed.')).toBeOnTheScreen();
});

test('a new time can apply to the rest of a series', async () => {
  const company = await renderSeriesTrip();
  await pressControl('radio', 'This and 1 later');

  await chooseTime(9, 30);

  expect(await saveTrips(company)).toEqual([
    '2027-01-10T08:00:00+06:00',
    '2027-01-11T09:30:00+06:00',
    '2027-01-12T09:30:00+06:00',
  ]);
});

test('the rest of a series can be deleted', async () => {
  const company = await renderSeriesTrip();
  await pressControl('radio', 'This and 1 later');

  await pressButton('Delete 2 trips');
  await pressButton('Delete');
  await screen.findByText('Deleted');

  expect(await listItems(company, '/v1/trips')).toHaveLength(1);
});

test('an invalid form says so beside Save', async () => {
  await renderNewTrip();

  await pressButton('Save');

  expect(await screen.findByText('Not saved. Check what is marked in red.')).toBeOnTheScreen();
});

test('the form keeps its input while a missing coach layout is added', async () => {
  await renderApp({ client: (await createEmptyCompany()).admin, url: '/setup/trips/new' });
  await fillField('Coach number', '214');
  await pressButton('Coach layout: Choose');

  await pressButton('Add a coach layout');
  await fillField('Coach type', 'AC');
  await pressButton('Save');

  expect(await screen.findByLabelText('Coach number')).toHaveDisplayValue('214');
});

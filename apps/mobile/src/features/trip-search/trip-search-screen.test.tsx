import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

setUpScreenTests();

async function createCompanyWithTripTomorrow() {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 24 });
  return company;
}

function renderTripSearch(company) {
  return renderApp({ client: company.agent, url: '/sell' });
}

test("the origin defaults to the counter's stop", async () => {
  await renderTripSearch(await createCompanyWithTripTomorrow());

  expect(await screen.findByLabelText('From: Dhaka Sayedabad')).toBeOnTheScreen();
});

test("one tap on a recent destination lists today's trips", async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { hoursUntilDeparture: 2 });
  await renderTripSearch(company);

  await pressControl('radio', 'Chattogram');

  expect(await screen.findByText('39 seats free')).toBeOnTheScreen();
});

test('a day without trips offers the next day', async () => {
  await renderTripSearch(await createCompanyWithTripTomorrow());
  await pressButton(/^To: /);
  await pressControl('radio', 'Chattogram');

  await pressButton('Try Sun 10 Jan');

  expect(await screen.findByText('1 trip · Sun 10 Jan')).toBeOnTheScreen();
});

test('the stop picker filters by the typed text', async () => {
  await renderTripSearch(await createCompanyWithTripTomorrow());
  await pressButton(/^To: /);
  await screen.findByText('Chattogram');

  await fillField('Search stops', 'cumi');

  await waitForElementToBeRemoved(() => screen.queryByText('Chattogram'));
  expect(await screen.findByText('Cumilla')).toBeOnTheScreen();
});

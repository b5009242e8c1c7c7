import { createCompanyWithTrip, createCost } from '@bus/test/factories/departures';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

/** Opens the costs of a trip with 500.00 of sales and 200.00 of fuel. */
async function renderCosts() {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip });
  await createCost(company, trip);
  await renderApp({ client: company.supervisor, url: `/trips/${trip.id}/costs` });
}

test('the screen shows the sales minus the costs', async () => {
  await renderCosts();

  expect(await screen.findByLabelText('Sales minus costs ৳300')).toBeOnTheScreen();
});

test('an added cost is listed with the user whose cash paid it', async () => {
  await renderCosts();
  await pressButton('Add cost');
  await pressControl('radio', 'Toll');
  await fillField('Amount', '150');
  await pressButton(/^Paid by:/);
  await pressControl('radio', /Arif Hossain/);

  await pressButton('Add cost · ৳150');

  expect(await screen.findByText('Paid from Arif Hossain’s cash')).toBeOnTheScreen();
});

test('an amount of 1,000,000 shows the limit', async () => {
  await renderCosts();
  await pressButton('Add cost');
  await fillField('Amount', '1,000,000');

  await pressButton('Add cost · ৳10,00,000');

  expect(await screen.findByText('Enter an amount above 0 and below ৳10,00,000.')).toBeOnTheScreen();
});

test('an edited amount changes the total', async () => {
  await renderCosts();
  await pressButton(/Fuel/);
  await fillField('Amount', '450');

  await pressButton('Save');

  expect(await screen.findByLabelText('Sales minus costs ৳50')).toBeOnTheScreen();
});

test('deleting the only cost shows the empty state', async () => {
  await renderCosts();
  await pressButton(/Fuel/);
  await pressButton('Delete cost');

  await pressButton('Delete');

  expect(await screen.findByText('No costs yet')).toBeOnTheScreen();
});

test('the form says when the trip already has the same cost', async () => {
  await renderCosts();
  await pressButton('Add cost');

  await fillField('Amount', '200');

  expect(await screen.findByRole('button', { name: 'Add another · ৳200' })).toBeOnTheScreen();
});

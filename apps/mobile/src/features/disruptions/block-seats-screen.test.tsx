import { blockSeats, createCompanyWithTrip } from '@bus/test/factories/departures';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function fillBlockForm() {
  const { company, trip } = await createCompanyWithTrip();
  await renderApp({ client: company.supervisor, url: `/trips/${trip.id}/block-seats` });
  await pressButton('Seat A1, Free');
  await pressButton('Block 1 seat');
  await fillField('Reason', 'Crew seat');
  return { company, trip };
}

test('a selected seat is blocked', async () => {
  await fillBlockForm();

  await pressButton('Block');

  expect(await screen.findByLabelText('Seat A1, Blocked')).toBeOnTheScreen();
});

test('a seat that was sold in the meantime is reported in the sheet', async () => {
  const { company, trip } = await fillBlockForm();
  await createSoldTicket(company, { trip });

  await pressButton('Block');

  expect(await screen.findByText(/^Seat just taken/)).toBeOnTheScreen();
});

test('a seat that was sold in the meantime leaves the selection', async () => {
  const { company, trip } = await fillBlockForm();
  await createSoldTicket(company, { trip });

  await pressButton('Block');

  expect(await screen.findByLabelText('Seat A1, Sold')).toBeOnTheScreen();
});

test('a blocked seat is unblocked', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await blockSeats(company, trip);
  await renderApp({ client: company.supervisor, url: `/trips/${trip.id}/block-seats` });
  await pressButton('Seat A1, Blocked');

  await pressButton('Unblock');

  expect(await screen.findByLabelText('Seat A1, Free')).toBeOnTheScreen();
});

import { getSeatMapUrl } from '@bus/test/app-urls';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { renderSoldTicket, renderTicket } from '@bus/test/mobile/tickets';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

test('tapping a booked seat opens its ticket with its expiry', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 5 });
  await createBooking(company, { trip });
  await renderApp({ client: company.supervisor, url: getSeatMapUrl(trip) });

  await pressButton('Seat A1, Booked');

  expect(await screen.findByText('Unpaid. Expires: Today 12:41.')).toBeOnTheScreen();
});

test('after departure the actions are disabled, with the reason', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });
  await advanceClock({ hours: 2 });

  await renderTicket(company.agent, ticket);

  expect(await screen.findByText(/^The coach has left/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refund' })).toBeDisabled();
});

test("a passenger's name can be corrected", async () => {
  await renderSoldTicket();
  await pressButton(/Nusrat Jahan/);

  await fillField('Name', 'Nusrat Zahan');
  await pressButton('Save');

  expect(await screen.findByText('Nusrat Zahan')).toBeOnTheScreen();
});

test('a seat change takes the last seat that was tapped, and shows in the history', async () => {
  await renderSoldTicket();
  await pressButton(/Nusrat Jahan/);
  await pressButton('Change seat');

  await pressButton('Seat B1, Free');
  await pressButton('Seat B2, Free');
  await pressButton('Move passenger');

  expect(await screen.findByText('Seat changed · A1 → B2')).toBeOnTheScreen();
});

import { createUserWithPermissions } from '@bus/test/factories/accounts';
import { createCompanyWithTrip } from '@bus/test/factories/departures';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

/** Opens a trip from the departures of its second stop. */
async function renderTripAtCumilla(permissions) {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, fromIndex: 1 });
  const client = await createUserWithPermissions(company, permissions);
  await renderApp({ client, url: `/trips/${trip.id}?stopId=${company.stops[1].id}` });
}

test('a role with only departures.manage marks a stop departed', async () => {
  await renderTripAtCumilla(['departures.manage']);

  await pressButton('Mark departed');
  await pressButton('Yes, mark departed');

  expect(await screen.findByText('Departed from Cumilla.')).toBeOnTheScreen();
});

test('the boarding list of a role without manifests.view opens at the chosen stop', async () => {
  await renderTripAtCumilla(['departures.manage', 'boarding.manage']);

  await pressButton('Boarding list');

  expect(await screen.findByText('0 of 1 boarded here')).toBeOnTheScreen();
});

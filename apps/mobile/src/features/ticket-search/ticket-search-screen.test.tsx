import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { scanCode } from '@bus/test/mobile/scanner';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

/** Opens the search in a company where Nusrat Jahan travels tomorrow and Rahim Uddin today. */
async function renderTicketSearch() {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 30 });
  await createSoldTicket(company, { hoursUntilDeparture: 3, passenger: { name: 'Rahim Uddin' } });
  await renderApp({ client: company.agent, url: '/find' });
  await screen.findByText('Nusrat Jahan');
  return ticket;
}

test('part of a name lists only the matching tickets', async () => {
  await renderTicketSearch();

  await fillField('PNR, phone or name', 'udd');

  await screen.findByText('Matching tickets');
  expect(await screen.findByText('Rahim Uddin')).toBeOnTheScreen();
  expect(screen.queryByText('Nusrat Jahan')).toBeNull();
});

test('a query of 2 characters asks for more', async () => {
  await renderTicketSearch();

  await fillField('PNR, phone or name', 'ud');

  expect(await screen.findByText('Type at least 3 characters')).toBeOnTheScreen();
});

test('a date range lists only the journeys inside it', async () => {
  await renderTicketSearch();

  await pressButton('Any journey date');
  await pressControl('radio', 'Today');

  expect(await screen.findByText('Rahim Uddin')).toBeOnTheScreen();
  expect(screen.queryByText('Nusrat Jahan')).toBeNull();
});

test('scanning a ticket opens it', async () => {
  const ticket = await renderTicketSearch();
  await pressButton('Scan a ticket');

  await scanCode(ticket.pnr);

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

test('scanning another code says that it is not a ticket', async () => {
  await renderTicketSearch();
  await pressButton('Scan a ticket');

  await scanCode('a shop receipt');

  expect(await screen.findByText('That code isn’t a ticket.')).toBeOnTheScreen();
});

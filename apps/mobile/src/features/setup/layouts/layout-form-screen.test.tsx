import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { listItems } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function renderNewLayout() {
  const company = await createEmptyCompany();
  await renderApp({ client: company.admin, url: '/setup/layouts' });
  await pressButton('Add a coach layout');
  return company;
}

test('a preset updates the seat count', async () => {
  await renderNewLayout();

  await pressControl('radio', '5 at back');

  expect(await screen.findByText('41 seats')).toBeOnTheScreen();
});

test('an edited seat number is saved', async () => {
  const company = await renderNewLayout();
  await fillField('Coach type', 'AC');
  await pressButton('Seat A1');
  await fillField('Seat number', 'vip');
  await pressButton('Done');
  await screen.findByLabelText('Seat VIP');

  await pressButton('Save');
  await screen.findByText('Saved');

  const [layout] = await listItems(company, '/v1/coach-layouts');
  expect(layout.cells[0]).toEqual({ type: 'seat', seatNumber: 'VIP' });
});

test("a seat cannot take another seat's number", async () => {
  await renderNewLayout();
  await pressButton('Seat A1');
  await fillField('Seat number', 'a2');

  await pressButton('Done');

  expect(await screen.findByText('Another seat already has this number.')).toBeOnTheScreen();
});

test('removing a sold seat names its trip', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { seatNumbers: ['J1'], hoursUntilDeparture: 24 });
  await renderApp({ client: company.admin, url: `/setup/layouts/${company.layout.id}` });
  await pressButton('Remove a row');

  await pressButton('Save');

  expect(await screen.findByText('Trip · Tomorrow 09:41')).toBeOnTheScreen();
});

test('a preset asks before it replaces edited cells', async () => {
  await renderNewLayout();
  await pressButton('Seat A1');
  await pressControl('radio', 'Aisle');
  await pressButton('Done');
  await screen.findByText('39 seats');

  await pressControl('radio', '2+1');

  expect(await screen.findByText('Start again?')).toBeOnTheScreen();
});

import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createHold, createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger, renderCheckout } from '@bus/test/mobile/sale-flow';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

setUpScreenTests();

test('a cash sale opens the sold ticket with the change to give', async () => {
  await renderCheckout({ fareCents: 90_000, seatNumbers: ['A1', 'A2'] });
  await fillPassenger();
  await pressControl('radio', '৳2,000');

  await pressButton('Sell · ৳1,800');

  expect(await screen.findByText('Give change')).toBeOnTheScreen();
  expect(screen.getByText('৳200')).toBeOnTheScreen();
});

test('the header names the day and the dropping point of the ticket', async () => {
  await renderCheckout({ hoursUntilDeparture: 24, toIndex: 1 });

  expect(screen.getByText('Tomorrow 09:41 · Cumilla')).toBeOnTheScreen();
});

test('a completed sale gives haptic feedback', async () => {
  const { device } = await renderCheckout();
  await fillPassenger();

  await pressButton(/^Sell ·/);
  await screen.findByText('Sale complete');

  expect(device.haptics.signals).toEqual(['success']);
});

test("later passengers take the first passenger's details", async () => {
  const { company, hold } = await renderCheckout({ seatNumbers: ['A1', 'A2'] });
  await fillPassenger();

  await pressButton(/^Sell ·/);
  await screen.findByText('Sale complete');

  const { passengers } = await getTicket(company.agent, hold);
  expect(passengers[1]).toMatchObject({
    seatNumber: 'A2',
    name: 'Rahim Uddin',
    phone: '01811222333',
    gender: 'male',
  });
});

test('a phone number seen before fills in the name and gender', async () => {
  const { company } = await renderCheckout();
  await createSoldTicket(company, {
    passenger: { phone: '01700000123', name: 'Nusrat Jahan', gender: 'female' },
  });

  await fillField('Phone', '+880 1700-000123');

  expect(await screen.findByDisplayValue('Nusrat Jahan')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Female' })).toBeChecked();
});

test('a returning phone number does not replace a typed name', async () => {
  const { company } = await renderCheckout();
  await createSoldTicket(company, { passenger: { phone: '01700000123' } });
  await fillField('Name', 'Another Person');

  await fillField('Phone', '01700000123');
  await screen.findByText('Returning');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Another Person');
});

test('an invalid phone shows its message and keeps the input', async () => {
  await renderCheckout();
  await fillPassenger();
  await fillField('Phone', '12345');

  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Enter a phone number with 7 to 15 digits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rahim Uddin');
});

test.each([
  ['400', 'That is less than the total.'],
  ['1.000', /could mean two amounts/],
])('the cash amount %s is refused with its cause', async (amount, expectedMessage) => {
  await renderCheckout({ fareCents: 50_000 });
  await fillPassenger();
  await pressControl('radio', 'Other amount');
  await fillField('Amount received', amount);

  await pressButton(/^Sell ·/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("the countdown follows the server's clock", async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);
  await advanceClock({ minutes: 6, seconds: 1 });

  await renderApp({ client: company.agent, url: `/tickets/${hold.id}/checkout` });

  expect(await screen.findByLabelText(/^Hold ends in 3:\d\d$/)).toBeOnTheScreen();
});

test('an expired hold can be made again without retyping the passenger', async () => {
  await renderCheckout();
  await fillPassenger();
  await advanceClock({ minutes: 10 });
  await pressButton(/^Sell ·/);

  await pressButton('Hold seats again');
  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Rahim Uddin')).toBeOnTheScreen();
});

test('selling offline says so and sends nothing later', async () => {
  const { company, hold, device } = await renderCheckout();
  await fillPassenger();
  await act(() => device.connectivity.setHasNetwork(false));

  await pressButton(/^Sell ·/);
  await screen.findByText(/^No connection\. Check/);
  await act(() => device.connectivity.setHasNetwork(true));

  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'held' });
});

test('going back asks before it discards typed details', async () => {
  await renderCheckout();
  await fillPassenger();

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

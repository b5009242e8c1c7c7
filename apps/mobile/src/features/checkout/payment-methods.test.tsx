import { createTestCompany } from '@bus/test/factories/companies';
import { createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger, renderCheckout } from '@bus/test/mobile/sale-flow';
import { renderTicket } from '@bus/test/mobile/tickets';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

test('Book ignores an incomplete payment', async () => {
  await renderCheckout();
  await fillPassenger();
  await pressControl('radio', 'Card');

  await pressButton('Book');

  expect(await screen.findByText(/^Unpaid/)).toBeOnTheScreen();
});

test('within 2 hours of departure Book is disabled and says why', async () => {
  await renderCheckout({ hoursUntilDeparture: 1 });

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  expect(screen.getByText('Booking closes 2 hours before departure.')).toBeOnTheScreen();
});

test('a booking is confirmed without retyping its passengers', async () => {
  const company = await createTestCompany();
  await renderTicket(company.supervisor, await createBooking(company, { seatNumbers: ['A1', 'A2'] }));

  await pressButton('Confirm sale');
  await pressButton('Sell · ৳1,000');

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});

test('a card sale needs the terminal reference', async () => {
  await renderCheckout();
  await fillPassenger();
  await pressControl('radio', 'Card');

  await pressButton(/^Sell ·/);

  expect(await screen.findByText(/^Enter the payment’s reference/)).toBeOnTheScreen();
});

async function sellByTypedQrReference(reference) {
  await fillPassenger();
  await pressControl('radio', 'QR');
  await fillField('Transaction ID', reference);
  await pressButton(/^Sell ·/);
}

test('without a gateway, a QR sale takes a typed transaction ID', async () => {
  await renderCheckout();

  await sellByTypedQrReference('TX42');

  expect(await screen.findByText(/^QR · TX42/)).toBeOnTheScreen();
});

test('a used transaction ID is refused with its cause', async () => {
  const { company } = await renderCheckout();
  await createSoldTicket(company, { payment: { method: 'qr', reference: 'TX42' } });

  await sellByTypedQrReference('TX42');

  expect(await screen.findByText(/^That reference was already used/)).toBeOnTheScreen();
});

test('a fare of 0 offers no payment method', async () => {
  await renderCheckout({ fareCents: 0 });

  expect(screen.queryByRole('radio', { name: 'Card' })).toBeNull();
});

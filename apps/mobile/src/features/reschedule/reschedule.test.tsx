import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket, createTripWithFare, getSeat, getTicket } from '@bus/test/factories/tickets';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { renderTicket } from '@bus/test/mobile/tickets';
import { enablePaymentGateway, listCharges, setChargeStatus } from '@bus/test/payment-gateway';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

/** Opens a ticket of 500.00, and picks seat B1 on a trip at `newFareCents`. */
async function openRescheduleQuote(newFareCents) {
  const company = await createTestCompany({ fareCents: 50_000 });
  await enablePaymentGateway(company);
  const ticket = await createSoldTicket(company);
  const trip = await createTripWithFare(company, newFareCents, { coachType: 'Sleeper' });
  await renderTicket(company.agent, ticket);
  for (const name of ['Reschedule', /Sleeper/, 'Seat B1, Free', 'Continue']) await pressButton(name);
  await screen.findByText('Current trip');
  return { company, ticket, trip };
}

test('a higher fare is collected in cash, with the change to give', async () => {
  await openRescheduleQuote(70_000);

  await pressControl('radio', '৳300');
  await pressButton('Reschedule · ৳200');

  expect(await screen.findByText('Give change')).toBeOnTheScreen();
  expect(screen.getByText('৳100')).toBeOnTheScreen();
});

test('a higher fare is collected by a QR charge', async () => {
  const { company } = await openRescheduleQuote(70_000);
  await pressControl('radio', 'QR');
  await pressButton('Reschedule · ৳200');
  await screen.findByLabelText('Payment QR code');

  await setChargeStatus(company, (await listCharges(company))[0].paymentId, 'paid');

  expect(await screen.findByText('QR payment received')).toBeOnTheScreen();
});

test('a lower fare leaves a refund to pay out on the new ticket', async () => {
  await openRescheduleQuote(35_000);

  await pressButton('Confirm reschedule');
  await pressButton('Pay out');

  expect(screen.getByLabelText('Refund in cash ৳150')).toBeOnTheScreen();
});

test('going back releases the new seat and leaves the ticket unchanged', async () => {
  const { company, ticket, trip } = await openRescheduleQuote(70_000);

  await pressButton('Back');

  await waitFor(async () =>
    expect(await getSeat(company.agent, trip, 'B1')).toMatchObject({ status: 'free' }),
  );
  expect(await getTicket(company.agent, ticket)).toEqual(ticket);
});

import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { cancelTicket, createBooking, createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { renderSoldTicket, renderTicket } from '@bus/test/mobile/tickets';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function renderDueRefunds(role, { agent, device } = {}) {
  const company = await createTestCompany({ agent });
  await cancelTicket(company.agent, await createSoldTicket(company));
  await renderApp({ client: company[role], url: '/refunds', device });
}

test('only the checked seats are refunded', async () => {
  const { company, ticket } = await renderSoldTicket({ seatNumbers: ['A1', 'A2'] });
  await pressButton('Refund');

  await pressControl('checkbox', 'A1 · Nusrat Jahan');
  await pressButton('Refund ৳450');

  await screen.findByText('৳450 refunded.');
  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold', seatNumbers: ['A1'] });
});

test('a quote that changed is replaced by the new one, and nothing is refunded', async () => {
  await renderSoldTicket({ hoursUntilDeparture: 24 });
  await pressButton('Refund');
  await screen.findByLabelText('Refund in cash ৳450');
  await advanceClock({ minutes: 1 });

  await pressButton('Refund ৳450');

  expect(await screen.findByText(/^The amount has just changed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Cancellation fee, 100% −৳500')).toBeOnTheScreen();
});

test('a refund over the limit offers to cancel and ask a supervisor', async () => {
  await renderSoldTicket({ agent: { refundLimitCents: 0 } });
  await pressButton('Refund');

  await pressButton('Cancel and ask a supervisor');

  expect(await screen.findByText('Needs approval')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay out' })).toBeNull();
});

test('a card refund asks for its reference', async () => {
  await renderSoldTicket({ payment: { method: 'card', reference: '004217' } });
  await pressButton('Refund');

  await pressButton('Refund ৳450');

  expect(await screen.findByText(/^Enter the refund’s reference/)).toBeOnTheScreen();
});

test("a supervisor's waiver refunds in full and shows its reason in the history", async () => {
  await renderSoldTicket({ role: 'supervisor' });
  await pressButton('Refund');

  await pressControl('checkbox', 'Waive the fee');
  await fillField('Reason for the waiver', 'Illness');
  await pressButton('Refund ৳500');

  expect(await screen.findByText('Shirin Akter · Sayedabad counter · Illness')).toBeOnTheScreen();
});

test("a cancelled ticket's refund is paid out from the ticket", async () => {
  await renderSoldTicket();
  await pressButton('Cancel');
  await pressButton('Cancel 1 seat');

  await pressButton('Pay out');
  await pressButton('Refund ৳450');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('cancelling a booking says that there is nothing to refund', async () => {
  const company = await createTestCompany();
  await renderTicket(company.agent, await createBooking(company));

  await pressButton('Cancel');

  expect(await screen.findByText(/There is nothing to refund/)).toBeOnTheScreen();
});

test('a supervisor approves a refund from the list', async () => {
  await renderDueRefunds('supervisor', { agent: { refundLimitCents: 0 } });

  await pressButton('Approve');
  await pressButton('Approve ৳500');

  expect(await screen.findByText('Ready to pay')).toBeOnTheScreen();
});

test('a paid refund leaves the list', async () => {
  await renderDueRefunds('agent');

  await pressButton('Pay out');
  await pressButton('Refund ৳500');

  expect(await screen.findByText('No refunds due')).toBeOnTheScreen();
});

test('a paid refund leaves the list while the ticket sync is still running', async () => {
  const device = createFakeDevice();
  device.offlineCache.openStore = () => new Promise(() => undefined);
  await renderDueRefunds('agent', { device });

  await pressButton('Pay out');
  await pressButton('Refund ৳500');

  expect(await screen.findByText('No refunds due')).toBeOnTheScreen();
});

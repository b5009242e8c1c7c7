import { startQrSale } from '@bus/test/factories/charges';
import { createTestCompany } from '@bus/test/factories/companies';
import { createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { getLabelled, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, failRequests } from '../support/screenshots';

const TICKET_SCREENS = [
  { name: 'change-seat', getSubpath: () => 'change-seat?seatNumber=A1', urlPattern: '**/seat-map?*' },
  { name: 'reschedule-trips', getSubpath: () => 'reschedule', urlPattern: '**/v1/trips/search?*' },
  {
    name: 'reschedule-seats',
    getSubpath: (hold) => `reschedule/seats?tripId=${hold.tripId}`,
    urlPattern: '**/seat-map?*',
  },
  {
    name: 'reschedule-confirm',
    getSubpath: (hold) => `reschedule/confirm?heldTicketId=${hold.id}`,
    urlPattern: '**/reschedule-quote?*',
  },
];

for (const { name, getSubpath, urlPattern } of TICKET_SCREENS) {
  test(`${name} without its data`, async ({ openApp }) => {
    const company = await createTestCompany();
    const ticket = await createSoldTicket(company);
    const url = `/tickets/${ticket.id}/${getSubpath(await createHold(company))}`;
    await captureQueryStates(await openApp({ client: company.agent, url }), name, urlPattern);
  });
}

test('QR payment without its data', async ({ openApp }) => {
  const { company, ticket } = await startQrSale();
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}/qr-payment` });
  await getLabelled(page, 'Payment QR code').waitFor();
  await page.context().setOffline(true);
  await getText(page, /^Can’t check the payment/).waitFor();
  await captureScreen(page, 'qr-payment--connection-lost', { isMainScreen: true });
  await page.context().setOffline(false);
  await captureQueryStates(page, 'qr-payment', '**/v1/tickets/*');
});

test('a refund whose response is lost', async ({ openApp }) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}` });
  await failRequests(page, /\/(refund|abort)$/);
  await pressButton(page, 'Refund');
  await pressButton(page, 'Refund ৳500');
  await getText(page, 'Checking whether the refund was recorded').waitFor();
  await captureScreen(page, 'refund--checking');
  await pressButton(page, 'Keep checking in the background');
  await page.unrouteAll();
  await getText(page, 'Your last refund didn’t go through').waitFor();
  await captureScreen(page, 'refund--not-recorded');
});

test('access denied and not found', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).agent, url: '/setup/routes' });
  await getText(page, 'Not available for your role').waitFor();
  await captureScreen(page, 'navigation--denied');
  await page.goto('/unknown');
  await getText(page, 'Nothing here').waitFor();
  await captureScreen(page, 'navigation--not-found');
});

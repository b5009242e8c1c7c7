import { nodeFetch } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { cancelTrip, createCompanyWithTrip } from '@bus/test/factories/departures';
import { createConfirmedDeposit } from '@bus/test/factories/money';
import { buildTicketEvent, createNotification } from '@bus/test/factories/notifications';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { i18n } from '../../i18n/i18n';

setUpScreenTests();

function renderNotifications(company, options) {
  return renderApp({ client: company.agent, url: '/notifications', ...options });
}

async function openTicketNotification() {
  const company = await createTestCompany();
  await createNotification(company);
  await createNotification(company, buildTicketEvent({}, await createSoldTicket(company)));
  await renderNotifications(company);
  await pressButton(/^Refund approved/);
}

test('the dashboard shortcut shows the unread count', async () => {
  const company = await createTestCompany();
  await createNotification(company);
  await createNotification(company);

  await renderApp({ client: company.agent });

  expect(await screen.findByLabelText('2 unread')).toHaveTextContent('2');
});

test('the dashboard shortcut opens the list', async () => {
  const company = await createTestCompany();
  await createNotification(company);
  await renderApp({ client: company.agent });

  await pressButton(/Notifications/);

  expect(await screen.findByText(/is running 45 min late/)).toBeOnTheScreen();
});

test('an empty list can be checked again', async () => {
  const company = await createTestCompany();
  await renderNotifications(company);
  await screen.findByText('No notifications');
  await createNotification(company);

  await pressButton('Check again');

  expect(await screen.findByText('Trip delayed')).toBeOnTheScreen();
});

test("tapping a trip's cancellation opens the trip", async () => {
  const { company, trip } = await createCompanyWithTrip();
  await cancelTrip(company, trip);
  await renderNotifications(company);

  await pressButton(/^Trip cancelled/);

  expect(await screen.findByText('Cumilla')).toBeOnTheScreen();
});

test("tapping a deposit's confirmation opens the deposit", async () => {
  const company = await createTestCompany();
  await createConfirmedDeposit(company, { reference: 'Slip 27' });
  await renderNotifications(company);

  await pressButton(/^Deposit confirmed/);

  expect(await screen.findByText(/Slip 27/)).toBeOnTheScreen();
});

test('tapping a refund notification opens its ticket', async () => {
  await openTicketNotification();

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('a tapped notification is read when the user returns to the list', async () => {
  await openTicketNotification();
  await screen.findByText('Nusrat Jahan');

  await pressButton('Back');

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

test('"Mark all read" removes every "New" badge', async () => {
  const company = await createTestCompany();
  await createNotification(company);
  await createNotification(company);
  await renderNotifications(company);
  await screen.findAllByText('New');

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryAllByText('New').length).toBe(0));
});

test('a failed "Mark all read" shows its cause', async () => {
  const company = await createTestCompany();
  await createNotification(company);
  await renderNotifications(company, {
    fetch: (request) => (request.method === 'POST' ? Promise.reject(new Error('Lost')) : nodeFetch(request)),
  });

  await pressButton('Mark all read');

  expect(await screen.findAllByText(i18n.t('errors.NO_CONNECTION'))).not.toHaveLength(0);
});

import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { runJobs } from '@bus/test/clock';
import { createTestCompany, TEST_PASSWORD } from '@bus/test/factories/companies';
import {
  buildTicketEvent,
  createNotification,
  getUnreadCount,
  listNotifications,
  listPushes,
} from '@bus/test/factories/notifications';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { setUpAppState } from '@bus/test/mobile/app-state';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();
const setAppState = setUpAppState();

function createDeviceWithPushStatus(status) {
  const device = createFakeDevice();
  device.push.setStatus(status);
  return device;
}

/** Notifies the agent of a new company about a ticket, and returns the data that its push carries. */
async function createTicketPush() {
  const company = await createTestCompany();
  await createNotification(company, buildTicketEvent({}, await createSoldTicket(company)));
  const [{ id: notificationId, refType, refId }] = await listNotifications(company.agent);
  return { company, pushData: { notificationId, refType, refId } };
}

/** Nothing on screen shows when the registration completes, so each attempt notifies again. */
async function waitForNewPush(company, { push }) {
  const previousCount = (await listPushes(push.pushToken)).length;
  await waitFor(async () => {
    await createNotification(company);
    await runJobs();
    expect((await listPushes(push.pushToken)).length).toBeGreaterThan(previousCount);
  });
}

test('a signed-in device with the permission is sent pushes', async () => {
  const company = await createTestCompany();

  const device = await renderApp({ client: company.agent, device: createDeviceWithPushStatus('granted') });

  await waitForNewPush(company, device);
});

test('a device is still sent pushes after a password change', async () => {
  const company = await createTestCompany();
  const device = createDeviceWithPushStatus('granted');
  await renderApp({ client: company.agent, device, url: '/change-password' });
  await waitForNewPush(company, device);
  await fillField('Current password', TEST_PASSWORD);
  await fillField('New password', 'new-password');

  await pressButton('Set new password');
  await screen.findByText('Password changed');

  await waitForNewPush(company, device);
});

test('an arriving push updates the unread count', async () => {
  const { company } = await createTicketPush();
  const device = await renderApp({ client: company.agent });
  await screen.findByLabelText('1 unread');
  await createNotification(company);

  await act(() => device.push.receivePush());

  expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
});

test('a tapped push opens its record', async () => {
  const { company, pushData } = await createTicketPush();
  const device = await renderApp({ client: company.agent });
  await screen.findByLabelText('1 unread');

  await act(() => device.push.tapPush(pushData));

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('a tapped push is marked read', async () => {
  const { company, pushData } = await createTicketPush();
  const device = await renderApp({ client: company.agent });

  await act(() => device.push.tapPush(pushData));

  await waitFor(async () => expect(await getUnreadCount(company.agent)).toBe(0));
});

test('a push that launches the app opens its record', async () => {
  const { company, pushData } = await createTicketPush();
  const device = createFakeDevice();
  device.push.tapPush(pushData);

  await renderApp({ client: company.agent, device });

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('a push that is tapped while signed out opens its record after sign-in', async () => {
  const { company, pushData } = await createTicketPush();
  const device = await renderApp();
  device.push.tapPush(pushData);

  await fillField('Company code', company.code);
  await fillField('Username', 'agent');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('the "Alerts are off" notice goes away once the permission is granted in Settings', async () => {
  const company = await createTestCompany();
  await renderApp({
    client: company.agent,
    url: '/notifications',
    device: createDeviceWithPushStatus('denied'),
  });

  await pressButton('Settings');
  await setAppState('background');
  await setAppState('active');

  await waitFor(() => expect(screen.queryByText(/^Alerts are off/)).not.toBeOnTheScreen());
});

test('a terminal without a push service shows no "Alerts are off" notice', async () => {
  const company = await createTestCompany();

  await renderApp({
    client: company.agent,
    url: '/notifications',
    device: createDeviceWithPushStatus('unavailable'),
  });

  await screen.findByText('No notifications');
  expect(screen.queryByText(/^Alerts are off/)).not.toBeOnTheScreen();
});

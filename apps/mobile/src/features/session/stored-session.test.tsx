import { HOUR_MS } from '@bus/contract';
import { createTestCompany } from '@bus/test/factories/companies';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

const INACTIVITY_MESSAGE = 'You were signed out after 12 hours without activity.';
const getRealTimeMs = Date.now;

afterEach(() => {
  jest.spyOn(Date, 'now').mockRestore();
});

function shiftDeviceClock(hours) {
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + hours * HOUR_MS);
}

async function renderDashboard() {
  const device = await renderApp({ client: (await createTestCompany()).agent });
  await screen.findByText('Tickets sold');
  return device;
}

async function restartApp(device) {
  await screen.unmount();
  await renderApp({ device });
}

function touchScreen() {
  return fireEvent(screen.getByRole('tab', { name: 'Home' }), 'startShouldSetResponderCapture');
}

test('a restart after 12 hours without a touch shows sign-in', async () => {
  const device = await renderDashboard();
  shiftDeviceClock(12);

  await restartApp(device);

  expect(await screen.findByText(INACTIVITY_MESSAGE)).toBeOnTheScreen();
});

test('the first touch after 12 hours signs the user out', async () => {
  await renderDashboard();
  shiftDeviceClock(12);

  await touchScreen();

  expect(await screen.findByText(INACTIVITY_MESSAGE)).toBeOnTheScreen();
});

test('a touch starts the 12 hours again', async () => {
  const device = await renderDashboard();
  shiftDeviceClock(11);
  await touchScreen();
  shiftDeviceClock(22);

  await restartApp(device);

  expect(await screen.findByText('Tickets sold')).toBeOnTheScreen();
});

test('a session that the server ended returns to sign-in', async () => {
  const { agent } = await createTestCompany();
  await agent.delete('/v1/sessions/current');

  await renderApp({ client: agent });

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('signing out ends the session on the device and on the server', async () => {
  const { agent } = await createTestCompany();
  const device = await renderApp({ client: agent, url: '/more' });

  await pressButton('Sign out');
  await pressButton('Sign out now');

  await waitFor(async () => expect((await agent.get('/v1/dashboard')).status).toBe(401));
  expect(await device.secureStore.getItem('session-token')).toBeNull();
});

import { getSeatMapUrl } from '@bus/test/app-urls';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold } from '@bus/test/factories/tickets';
import { setUpAppState } from '@bus/test/mobile/app-state';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { createNodeWebSocket, createUnconnectedWebSocket } from '@bus/test/mobile/web-sockets';
import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

setUpScreenTests();
const setAppState = setUpAppState();

async function renderSeatMap(createWebSocket) {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const device = await renderApp({ client: company.agent, url: getSeatMapUrl(trip), createWebSocket });
  return { company, trip, device };
}

/** Returns the device, and every socket that the app opens. */
async function renderLiveSeatMap() {
  const sockets = [];
  const { device } = await renderSeatMap((url) => {
    sockets.push(createNodeWebSocket(url));
    return sockets.at(-1);
  });
  await screen.findByText('Live');
  return { device, sockets };
}

function countOpenSockets(sockets) {
  return sockets.filter((socket) => socket.readyState === socket.OPEN).length;
}

test('a seat map whose socket cannot connect does not show "Live"', async () => {
  await renderSeatMap(createUnconnectedWebSocket);

  await screen.findByLabelText('Seat A1, Free');

  expect(screen.queryByText('Live')).not.toBeOnTheScreen();
});

test('a seat map whose socket cannot connect shows a hold at its next poll', async () => {
  const { company, trip } = await renderSeatMap(createUnconnectedWebSocket);
  await screen.findByLabelText('Seat A1, Free');

  await createHold(company, { trip, client: company.supervisor });

  expect(await screen.findByLabelText('Seat A1, Held', {}, { timeout: 45_000 })).toBeOnTheScreen();
});

test('"Live" disappears when the device loses its network', async () => {
  const { device } = await renderLiveSeatMap();

  await act(() => device.connectivity.setHasNetwork(false));

  expect(screen.queryByText('Live')).not.toBeOnTheScreen();
});

test('a lost socket is replaced', async () => {
  const { sockets } = await renderLiveSeatMap();

  sockets[0].terminate();

  await waitFor(() => expect(countOpenSockets(sockets)).toBe(1));
  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('the socket closes in the background', async () => {
  const { sockets } = await renderLiveSeatMap();

  await setAppState('background');

  expect(countOpenSockets(sockets)).toBe(0);
});

test('the seat map is live again in the foreground', async () => {
  await renderLiveSeatMap();
  await setAppState('background');

  await setAppState('active');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('the socket closes while another screen covers the seat map', async () => {
  const { sockets } = await renderLiveSeatMap();

  await act(() => router.push('/notifications'));

  await waitFor(() => expect(countOpenSockets(sockets)).toBe(0));
});

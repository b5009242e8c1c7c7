import { nodeFetch } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { getTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { createDelayingNetwork, createFailingNetwork } from '@bus/test/mobile/network';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger, renderCheckout } from '@bus/test/mobile/sale-flow';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

const CHECKING_MESSAGE = 'Checking whether the ticket was sold';

async function interruptSale(networkOptions) {
  const network = createFailingNetwork('/sell', networkOptions);
  const checkout = await renderCheckout({ fetch: network.fetch });
  await fillPassenger();
  await pressButton(/^Sell ·/);
  await screen.findByText(CHECKING_MESSAGE);
  return { ...checkout, network };
}

async function acknowledgeAbortedSale() {
  const { network } = await interruptSale({ isDelivered: false });
  await pressButton('Keep checking in the background');
  await screen.findByText(/^Still checking/);
  network.isDown = false;
  await pressButton('Done');
}

async function restartApp(device) {
  await screen.unmount();
  await renderApp({ device });
}

test('a sale whose response was lost opens as sold, without being sent again', async () => {
  const { network } = await interruptSale({ isDelivered: true });

  network.isDown = false;

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  expect(network.requests).toHaveLength(1);
});

test('a sale whose response never arrives opens as sold after the timeout', async () => {
  await renderCheckout({ fetch: createDelayingNetwork('/sell').fetch });
  await fillPassenger();

  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});

test('a sale that never arrived is reported as failed, and is not sent again', async () => {
  const { network } = await interruptSale({ isDelivered: false });

  network.isDown = false;

  expect(await screen.findByText(/didn’t go through, and nothing was changed/)).toBeOnTheScreen();
  expect(network.requests).toHaveLength(1);
});

test('a sale reported as failed stays unsold when its request arrives late', async () => {
  const { company, hold, network } = await interruptSale({ isDelivered: false });
  network.isDown = false;
  await screen.findByText(/didn’t go through/);

  await nodeFetch(network.requests[0]);

  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'held' });
});

test('after a restart the app reports the sale that went through, and opens its ticket', async () => {
  const { device } = await interruptSale({ isDelivered: true });

  await restartApp(device);
  await screen.findByText('Your last sale went through');
  await pressButton('Open ticket');

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test('after a restart the app reports the sale that did not go through, and leaves it unsold', async () => {
  const { company, hold, device } = await interruptSale({ isDelivered: false });

  await restartApp(device);

  expect(await screen.findByText('Your last sale didn’t go through')).toBeOnTheScreen();
  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'held' });
});

test('a check moved to the background reports its outcome', async () => {
  const { network } = await interruptSale({ isDelivered: true });

  await pressButton('Keep checking in the background');
  network.isDown = false;

  expect(await screen.findByText('Your last sale went through')).toBeOnTheScreen();
});

test('a sale reported as failed in the background can be repeated without retyping', async () => {
  await acknowledgeAbortedSale();

  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});

test('a failed sale of a replaced hold also keeps the typed passenger', async () => {
  const network = createFailingNetwork('/sell', { isDelivered: false });
  let activeFetch = nodeFetch;
  await renderCheckout({ fetch: (request) => activeFetch(request) });
  await fillPassenger();
  await advanceClock({ minutes: 10 });
  await pressButton(/^Sell ·/);
  await pressButton('Hold seats again');
  activeFetch = network.fetch;
  await pressButton(/^Sell ·/);
  await pressButton('Keep checking in the background');
  network.isDown = false;

  await pressButton('Done');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rahim Uddin');
});

test('the form stops saying "still checking" once the outcome is known', async () => {
  await acknowledgeAbortedSale();

  expect(screen.queryByText(/^Still checking/)).toBeNull();
});

import { nodeFetch } from '@bus/test/api-client';
import { getTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger, renderCheckout } from '@bus/test/mobile/sale-flow';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

const CHECKING_MESSAGE = 'Checking whether the ticket was sold';

/** A network that goes down with the first sale, before or after the server receives it. */
function createFailingNetwork({ isSaleDelivered }) {
  const network = {
    isDown: false,
    saleRequests: [],
    async fetch(request) {
      if (request.url.endsWith('/sell') && network.saleRequests.push(request.clone()) === 1) {
        network.isDown = true;
        if (isSaleDelivered) await nodeFetch(request);
      }
      if (network.isDown) throw new Error('fetch failed');
      return nodeFetch(request);
    },
  };
  return network;
}

async function interruptSale(networkOptions) {
  const network = createFailingNetwork(networkOptions);
  const checkout = await renderCheckout({ fetch: network.fetch });
  await fillPassenger();
  await pressButton(/^Sell ·/);
  await screen.findByText(CHECKING_MESSAGE);
  return { ...checkout, network };
}

async function restartApp(device) {
  await screen.unmount();
  await renderApp({ device });
}

test('a sale whose response was lost opens as sold, without being sent again', async () => {
  const { network } = await interruptSale({ isSaleDelivered: true });

  network.isDown = false;

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  expect(network.saleRequests).toHaveLength(1);
});

test('a sale whose response never arrives opens as sold after the timeout', async () => {
  async function withholdSaleResponse(request) {
    const response = await nodeFetch(request);
    return request.url.endsWith('/sell') ? new Promise(() => undefined) : response;
  }
  await renderCheckout({ fetch: withholdSaleResponse });
  await fillPassenger();

  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});

test('a sale that never arrived is reported as failed, and is not sent again', async () => {
  const { network } = await interruptSale({ isSaleDelivered: false });

  network.isDown = false;

  expect(await screen.findByText(/didn’t go through, and nothing was changed/)).toBeOnTheScreen();
  expect(network.saleRequests).toHaveLength(1);
});

test('a sale reported as failed stays unsold when its request arrives late', async () => {
  const { company, hold, network } = await interruptSale({ isSaleDelivered: false });
  network.isDown = false;
  await screen.findByText(/didn’t go through/);

  await nodeFetch(network.saleRequests[0]);

  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'held' });
});

test('after a restart the app reports the sale that went through, and opens its ticket', async () => {
  const { device } = await interruptSale({ isSaleDelivered: true });

  await restartApp(device);
  await screen.findByText('Your last sale went through');
  await pressButton('Open ticket');

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test('after a restart the app reports the sale that did not go through, and leaves it unsold', async () => {
  const { company, hold, device } = await interruptSale({ isSaleDelivered: false });

  await restartApp(device);

  expect(await screen.findByText('Your last sale didn’t go through')).toBeOnTheScreen();
  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'held' });
});

test('a check moved to the background reports its outcome', async () => {
  const { network } = await interruptSale({ isSaleDelivered: true });

  await pressButton('Keep checking in the background');
  network.isDown = false;

  expect(await screen.findByText('Your last sale went through')).toBeOnTheScreen();
});

import { pressButton } from '@bus/test/mobile/actions';
import { createDelayingNetwork, createFailingNetwork } from '@bus/test/mobile/network';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { renderSoldTicket } from '@bus/test/mobile/tickets';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function submitRefund(network) {
  await renderSoldTicket({ fetch: network.fetch });
  await pressButton('Refund');
  await pressButton('Refund ৳450');
}

test('the check of a lost response opens above the refund sheet', async () => {
  await submitRefund(createFailingNetwork('/refund', { isDelivered: true }));

  expect(await screen.findByText('Checking whether the refund was recorded')).toBeOnTheScreen();
});

test('a refund confirmed in the background says to hand over the money', async () => {
  const network = createFailingNetwork('/refund', { isDelivered: true });
  await submitRefund(network);

  await pressButton('Keep checking in the background');
  network.isDown = false;

  expect(await screen.findByText(/Give the passenger the money/)).toBeOnTheScreen();
});

test('the refund sheet stays open while its request is in flight', async () => {
  const network = createDelayingNetwork('/refund');
  await submitRefund(network);
  await network.serverResponded;

  await pressButton('Close');

  expect(screen.getByText('Refund ticket')).toBeOnTheScreen();
});

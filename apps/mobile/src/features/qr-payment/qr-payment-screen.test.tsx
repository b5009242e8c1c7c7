import { advanceClock } from '@bus/test/clock';
import { startQrSale } from '@bus/test/factories/charges';
import { pressButton } from '@bus/test/mobile/actions';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { scanCode } from '@bus/test/mobile/scanner';
import { renderTicket } from '@bus/test/mobile/tickets';
import { setChargeStatus, setGatewayMode } from '@bus/test/payment-gateway';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

setUpScreenTests();

async function renderQrPayment(gateway) {
  const sale = await startQrSale({ gateway });
  const device = await renderTicket(sale.company.agent, sale.ticket, '/qr-payment');
  await screen.findByText('Waiting for payment');
  return { ...sale, device };
}

test('a paid charge opens the sold ticket, also without a callback', async () => {
  const { company, payment } = await renderQrPayment();

  await setChargeStatus(company, payment.id, 'paid', { shouldSendCallback: false });

  expect(await screen.findByText('QR payment received')).toBeOnTheScreen();
});

test('a failed charge says so', async () => {
  const { company, payment } = await renderQrPayment();

  await setChargeStatus(company, payment.id, 'failed');

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
});

test('after an expired charge the seats can be held again for the same passenger', async () => {
  await renderQrPayment();
  await advanceClock({ minutes: 15 });

  await pressButton('Start again');
  await pressButton('Hold seats again');
  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('after a gateway timeout the code appears once the gateway answers', async () => {
  const { company } = await renderQrPayment({ mode: 'timeout' });
  await screen.findByText('The payment service isn’t answering');

  await setGatewayMode(company, 'normal');

  expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
});

test('without a connection the screen says that the passenger may have paid', async () => {
  const { device } = await renderQrPayment();

  await act(() => device.connectivity.setHasNetwork(false));

  expect(await screen.findByText(/^Can’t check the payment/)).toBeOnTheScreen();
});

test('the agent can switch to cash', async () => {
  await renderQrPayment();

  await pressButton('Pay another way');
  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});

test('the payment form warns by itself when the code is paid after the agent left it', async () => {
  const { company, payment } = await renderQrPayment();
  await pressButton('Pay another way');
  await screen.findByText('Returning');

  await setChargeStatus(company, payment.id, 'paid');

  expect(await screen.findByText(/Don’t take it twice/)).toBeOnTheScreen();
});

test.each([
  ['paid', 'QR payment received'],
  ['pending', 'Code scanned'],
  ['failed', 'Payment failed'],
])('a scanned code that is %s shows "%s"', async (scannedCodeStatus, expectedText) => {
  await renderQrPayment({ scannedCodeStatus });
  await pressButton('Scan the passenger’s code');

  await scanCode('hQVDUFYwMQ');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('with the camera denied, the displayed code is still offered', async () => {
  const { device } = await renderQrPayment();
  device.qrScanner.setPermission(false);

  await pressButton('Scan the passenger’s code');
  await pressButton('Show our QR code instead');

  expect(screen.getByLabelText('Payment QR code')).toBeOnTheScreen();
});

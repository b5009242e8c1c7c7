import { getSeatMapUrl } from '@bus/test/app-urls';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { enablePaymentGateway } from '@bus/test/payment-gateway';
import { expect } from '@playwright/test';
import { getLabelled, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { fillPassenger, selectSeats } from '../support/sale-flow';

test('a QR charge that is unpaid for 15 minutes expires and releases its seats', async ({ openApp }) => {
  const company = await createTestCompany();
  await enablePaymentGateway(company);
  const page = await openApp({ client: company.agent, url: getSeatMapUrl(await createTrip(company)) });
  await selectSeats(page, ['A1']);
  await pressButton(page, 'Continue');
  await fillPassenger(page);
  await pressControl(page, 'radio', 'QR');
  await pressButton(page, 'Sell · ৳500');
  await getLabelled(page, 'Payment QR code').waitFor();

  await advanceClock({ minutes: 15 });

  await expect(getText(page, 'QR code expired')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getLabelled(page, 'Seat A1, Free')).toBeVisible();
});

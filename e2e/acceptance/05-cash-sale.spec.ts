import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { expect } from '@playwright/test';
import { getLabelled, getText, pressButton, pressControl, submitSignIn } from '../support/actions';
import { test } from '../support/fixtures';
import { fillPassenger, selectSeats } from '../support/sale-flow';

test('a cash sale shows its PNR, and the dashboard shows the sale and its commission', async ({
  openApp,
}) => {
  const company = await createTestCompany({ fareCents: 50_000, agent: { commissionRate: 0.05 } });
  await createTrip(company);
  const page = await openApp();
  await submitSignIn(page, company.code, 'agent');

  await pressButton(page, /Chattogram/);
  await selectSeats(page, ['A1', 'A2']);
  await pressButton(page, 'Continue');
  await fillPassenger(page);
  await pressButton(page, 'Sell · ৳1,000');

  await expect(getText(page, 'Sold')).toBeVisible();
  await expect(getText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/)).toBeVisible();
  await pressButton(page, 'New sale');
  await pressControl(page, 'tab', 'Home');
  await expect(getLabelled(page, 'Gross sales today ৳1,000')).toBeVisible();
  await expect(getLabelled(page, 'Commission ৳50')).toBeVisible();
});

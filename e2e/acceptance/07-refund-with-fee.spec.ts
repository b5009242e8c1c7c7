import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { getLabelled, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';

test('a refund deducts the fee, frees the seats and reverses the commission', async ({ openApp }) => {
  const company = await createTestCompany({
    fareCents: 50_000,
    cancelRules: [{ minHoursBeforeDeparture: 24, feePercent: 10 }],
  });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'], hoursUntilDeparture: 30 });
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}` });

  await pressButton(page, 'Refund');
  await pressButton(page, 'Refund ৳900');

  await expect(getText(page, 'Refunded')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getLabelled(page, 'Refunds ৳900')).toBeVisible();
  await expect(getLabelled(page, 'Commission ৳0')).toBeVisible();
  await pressButton(page, /Chattogram/);
  await expect(getLabelled(page, /^Seat A[12], Freed$/)).toHaveCount(2);
});

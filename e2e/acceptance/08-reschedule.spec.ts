import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { getLabelled, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { selectSeats } from '../support/sale-flow';

test('a reschedule replaces the ticket, and a second one is blocked', async ({ openApp }) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 30 });
  await createTrip(company, { hoursUntilDeparture: 33, coachNumber: 'B' });
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}` });

  await pressButton(page, 'Reschedule');
  await pressButton(page, /Coach B/);
  await selectSeats(page, ['C1']);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm reschedule');

  await expect(getText(page, 'Reschedule complete')).toBeVisible();
  await expect(getText(page, 'Sold')).toBeVisible();
  await expect(getLabelled(page, 'Reschedule')).toBeDisabled();
  await pressButton(page, 'Back');
  await expect(getText(page, 'Rescheduled')).toBeVisible();
  await expect(getLabelled(page, 'Reschedule')).toHaveCount(0);
});

import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { openTicketWithPrinter, togglePrinterFaults } from '../support/printer';

test('a printer that is switched off gives Retry and Change printer, and the ticket stays sold', async ({
  openApp,
}) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);
  const page = await openTicketWithPrinter(openApp, company.agent, ticket);
  await togglePrinterFaults(page, 'Switched off');

  await pressButton(page, 'Print');

  await expect(getText(page, 'Printer not found')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change printer' })).toBeVisible();
  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold', printCount: 0 });
});

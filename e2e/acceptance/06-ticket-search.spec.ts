import { formatPnr } from '@bus/contract';
import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { fillField, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';

test('searching for a PNR finds exactly that ticket', async ({ openApp }) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
  await createSoldTicket(company);
  const page = await openApp({ client: company.agent });

  await pressButton(page, 'Find ticket');
  await fillField(page, 'PNR, phone or name', ticket.pnr);

  await expect(getText(page, 'Matching tickets')).toBeVisible();
  await expect(page.getByRole('button', { name: /Nusrat Jahan/ })).toHaveText([
    new RegExp(formatPnr(ticket.pnr)),
  ]);
});

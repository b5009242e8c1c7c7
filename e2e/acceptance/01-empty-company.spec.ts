import { createEmptyCompany } from '@bus/test/factories/companies';
import { expect } from '@playwright/test';
import { getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';

test('trip search of an empty company says that no routes exist, and links to setup', async ({ openApp }) => {
  const company = await createEmptyCompany();
  const page = await openApp({ client: company.admin });

  await pressControl(page, 'tab', 'Sell');

  await expect(getText(page, 'No routes yet')).toBeVisible();
  await pressButton(page, 'Add a stop');
  await expect(page).toHaveURL('/setup/stops/new');
});

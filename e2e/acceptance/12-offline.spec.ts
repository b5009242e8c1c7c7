import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { getSeatMap } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';

test('searching offline says "No connection" and records nothing', async ({ openApp }) => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const page = await openApp({ client: company.agent });
  await getText(page, 'Next departures').waitFor();
  await page.context().setOffline(true);

  await pressControl(page, 'tab', 'Sell');
  await pressButton(page, 'Search');

  await expect(getText(page, 'No connection. Check Wi-Fi or mobile data, then try again.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, 'No connection')).toHaveCount(0);
  expect(await getSeatMap(company.agent, trip)).toMatchObject({ seatMapVersion: 0 });
});

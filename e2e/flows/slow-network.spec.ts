import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { expect } from '@playwright/test';
import { getLabelled, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { fillPassenger } from '../support/sale-flow';

const NETWORK_CONDITIONS = { offline: false, latency: 400, downloadThroughput: -1, uploadThroughput: -1 };

/** PLAYWRIGHT_LIST_PRINT_STEPS=1 prints the duration of each step. */
function runStep(title, page, buttonName, expectedLocator) {
  return test.step(title, async () => {
    await pressButton(page, buttonName);
    await expectedLocator.waitFor();
  });
}

test('a cash sale completes at 400 ms latency', async ({ openApp }) => {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 3 });
  const page = await openApp({ client: company.agent });
  await getText(page, 'Next departures').waitFor();
  const devtoolsSession = await page.context().newCDPSession(page);
  await devtoolsSession.send('Network.enable');
  await devtoolsSession.send('Network.emulateNetworkConditions', NETWORK_CONDITIONS);

  await runStep('open the seat map', page, /Chattogram/, getLabelled(page, 'Seat A1, Free'));
  await runStep('pick a seat', page, 'Seat A1, Free', getLabelled(page, 'Seat A1, Selected'));
  await runStep('hold the seat', page, 'Continue', getLabelled(page, 'Phone'));
  await fillPassenger(page);
  await runStep('sell the ticket', page, /^Sell ·/, getText(page, 'Sale complete'));

  await expect(getText(page, 'Sold')).toBeVisible();
});

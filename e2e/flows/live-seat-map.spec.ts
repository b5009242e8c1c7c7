import { createApiClient } from '@bus/test/api-client';
import { getSeatMapUrl } from '@bus/test/app-urls';
import { START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold } from '@bus/test/factories/tickets';
import { startTestServer } from '@bus/test/server/start-test-server';
import { expect } from '@playwright/test';
import { getLabelled, getText } from '../support/actions';
import { test as base } from '../support/fixtures';

const test = base.extend({
  /** Runs in the test's own process, and shares only the database with the process that serves the app. */
  secondServer: async ({ server }, use) => {
    const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
    secondServer.clock.freezeAt(new Date(START_TIME));
    await use(secondServer);
    await secondServer.stop();
  },
});

/** Runs in the page. Every polling interval of the seat map screen is longer than 10 seconds. */
function disablePollingTimers() {
  const setRealTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs > 10_000 ? 0 : setRealTimeout(callback, delayMs, ...parameters);
}

test('a hold made through one server process shows on a seat map connected to another, with no poll', async ({
  openApp,
  secondServer,
}) => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const page = await openApp({ client: company.agent });
  await page.addInitScript(disablePollingTimers);
  await page.goto(getSeatMapUrl(trip), { waitUntil: 'networkidle' });
  await getText(page, 'Live').waitFor();
  const client = createApiClient({ token: company.supervisor.token, serverUrl: secondServer.url });

  await createHold(company, { client, trip, seatNumbers: ['B2'] });

  await expect(getLabelled(page, /^Seat B2, Held/)).toBeVisible();
});

import { getSeatMapUrl } from '@bus/test/app-urls';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { expect } from '@playwright/test';
import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { selectSeats } from '../support/sale-flow';

/** Presses Hold, and returns its request before it reaches the server. */
async function pressHoldAndIntercept(page) {
  const interceptedRequest = new Promise((resolve) => page.route('**/v1/tickets', resolve));
  await pressButton(page, 'Hold');
  return interceptedRequest;
}

test('of two agents who hold one seat, one succeeds and the other sees "seat just taken"', async ({
  openApp,
}) => {
  const company = await createTestCompany();
  const url = getSeatMapUrl(await createTrip(company));
  const firstPage = await openApp({ client: company.agent, url });
  const secondPage = await openApp({ client: await createSignedInUser(company), url });
  await selectSeats(firstPage, ['A2']);
  await selectSeats(secondPage, ['A2']);
  const firstRequest = await pressHoldAndIntercept(firstPage);
  const secondRequest = await pressHoldAndIntercept(secondPage);

  await firstRequest.continue();
  await expect(getText(firstPage, 'A2 held for 10 minutes.')).toBeVisible();
  await secondRequest.continue();

  await expect(getText(secondPage, 'Seat just taken. Pick another seat.')).toBeVisible();
});

import { TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { chooseStop, fillPassenger, selectSeats } from '../support/sale-flow';

test('two seats sell to a returning passenger in five taps and a phone number', async ({ openApp }) => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company, {
    hoursUntilDeparture: 2,
    passenger: { name: 'Nusrat Jahan', phone: '01700000123' },
  });
  const page = await openApp({ client: company.agent });

  await pressButton(page, /Chattogram/);
  await selectSeats(page, ['B1', 'B2']);
  await pressButton(page, 'Continue');
  await getText(page, 'Passenger 1').waitFor();
  await page.keyboard.type('01700000123');
  await getText(page, 'Returning').waitFor();
  await pressButton(page, 'Sell · ৳1,000');

  await expect(getText(page, 'Sold')).toBeVisible();
  await expect(getText(page, 'Nusrat Jahan')).toHaveCount(2);
});

test('New sale returns to the same search with the new seat count', async ({ openApp }) => {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 24 });
  const page = await openApp({ client: company.agent, url: '/sell' });
  await chooseStop(page, 'To', 'Cumilla');
  await pressButton(page, 'Try Sun 10 Jan');
  await pressButton(page, /40 seats free/);
  await selectSeats(page, ['A1']);
  await pressButton(page, 'Continue');
  await fillPassenger(page);
  await pressButton(page, /^Sell ·/);

  await pressButton(page, 'New sale');

  await expect(page.getByRole('button', { name: /from ৳300.*39 seats free/ })).toBeVisible();
});

// The server runs in Los Angeles time, the device in Berlin time and the company in Dhaka time.
test('a 23:30 coach is found at its 01:45 stop under the next date', async ({ openApp }) => {
  const company = await createTestCompany();
  await createTrip(company, { departAt: `${TODAY}T23:30:00+06:00` });
  const page = await openApp({ client: company.agent, url: '/sell' });
  await chooseStop(page, 'From', 'Cumilla');
  await chooseStop(page, 'To', 'Chattogram');

  await pressButton(page, 'Try Sun 10 Jan');

  await expect(page.getByRole('button', { name: /^01:45.*05:00/ })).toBeVisible();
});

import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureCachedScreen(page, screenName) {
  await getText(page, 'as of 09:41').first().waitFor();
  await captureScreen(page, `${screenName}--cached`, { isMainScreen: true });
}

test('saved data after a restart without a connection', async ({ openApp }) => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 4 });
  await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });
  await createBooking(company, {
    trip,
    seatNumbers: ['B1'],
    passenger: { name: 'Rafiq Mia', phone: '01800000456' },
  });
  const page = await openApp({ client: company.agent });
  await getText(page, 'Tickets sold').waitFor();
  await pressControl(page, 'tab', 'Reports');
  await getText(page, 'Transactions').waitFor();
  await page.waitForFunction(() => JSON.parse(localStorage.getItem('fake-offline-cache')).syncTimeMs);

  await page.route(/\/(v1\/|health)/, (route) => route.abort());
  await page.goto('/');
  await captureCachedScreen(page, 'dashboard');

  await page.goto('/reports');
  await captureCachedScreen(page, 'reports');
  await getText(page, 'By date').click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'reports--not-cached');

  await page.goto('/find');
  await captureCachedScreen(page, 'ticket-search');
  await fillField(page, 'PNR, phone or name', 'Tanvir');
  await getText(page, 'No tickets found').waitFor();
  await captureScreen(page, 'ticket-search--not-cached');

  await fillField(page, 'PNR, phone or name', '000123');
  await pressButton(page, /Nusrat Jahan/);
  await captureCachedScreen(page, 'ticket');
});

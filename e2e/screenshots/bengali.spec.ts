import { bn } from '@bus/mobile/src/i18n/locales/bn/index';
import { TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createDeposit } from '@bus/test/factories/money';
import { createTrip } from '@bus/test/factories/network';
import { createNotification } from '@bus/test/factories/notifications';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function chooseBengali(page) {
  await pressButton(page, /^Language/);
  await pressControl(page, 'radio', 'বাংলা');
}

async function openAppInBengali(openApp, client) {
  const page = await openApp({ client, url: '/more' });
  await chooseBengali(page);
  await getText(page, bn.session.signOut).waitFor();
  return page;
}

async function captureBengaliScreen(page, screenName, expectedText) {
  await getText(page, expectedText).first().waitFor();
  await captureScreen(page, `${screenName}--bengali`, { isMainScreen: true });
}

async function createCompanyWithSale() {
  const company = await createTestCompany({
    fareCents: 90_000,
    cancelRules: [
      { minHoursBeforeDeparture: 24, feePercent: 10 },
      { minHoursBeforeDeparture: 1, feePercent: 25 },
    ],
  });
  const trip = await createTrip(company, { departAt: `${TODAY}T11:30:00+06:00` });
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });
  return { company, trip, ticket };
}

test('sign-in in Bengali', async ({ openApp }) => {
  const page = await openApp();
  await chooseBengali(page);
  await captureBengaliScreen(page, 'sign-in', bn.session.appName);
  await pressButton(page, /^ভাষা/);
  await captureBengaliScreen(page, 'language', bn.language.help);
});

test('a sale in Bengali', async ({ openApp }) => {
  const { company } = await createCompanyWithSale();
  const page = await openAppInBengali(openApp, company.agent);
  await pressControl(page, 'tab', bn.navigation.home);
  await captureBengaliScreen(page, 'dashboard', bn.dashboard.nextDepartures);

  await pressControl(page, 'tab', bn.navigation.sell);
  await pressControl(page, 'radio', 'Chattogram');
  await captureBengaliScreen(page, 'trip-search', /^1টি ট্রিপ/);
  await pressButton(page, bn.common.chooseDate);
  await captureBengaliScreen(page, 'calendar', bn.common.chooseDate);
  await page.keyboard.press('Escape');

  await pressButton(page, /^11:30/);
  await pressButton(page, 'সিট C1, খালি');
  await pressButton(page, 'সিট C2, খালি');
  await captureBengaliScreen(page, 'seat-map', bn.seatMap.continue);

  await pressButton(page, bn.seatMap.continue);
  await fillField(page, bn.checkout.phone, '01700 000123');
  await pressControl(page, 'radio', '৳2,000');
  await captureBengaliScreen(page, 'checkout', bn.checkout.returning);

  await pressButton(page, /^বিক্রি ·/);
  await captureBengaliScreen(page, 'ticket', bn.tickets.giveChange);
});

test('tickets and departures in Bengali', async ({ openApp }) => {
  const { company, trip, ticket } = await createCompanyWithSale();
  const page = await openAppInBengali(openApp, company.supervisor);
  await page.goto('/find');
  await captureBengaliScreen(page, 'ticket-search', bn.ticketSearch.recent);
  await page.goto(`/tickets/${ticket.id}`);
  await pressButton(page, bn.tickets.actions.refund);
  await captureBengaliScreen(page, 'refund', bn.refunds.totals.cash);
  await page.goto(`/trips/${trip.id}`);
  await captureBengaliScreen(page, 'trip', bn.departures.stops);
  await page.goto(`/trips/${trip.id}/boarding`);
  await captureBengaliScreen(page, 'boarding', 'A1');
});

test('money and notifications in Bengali', async ({ openApp }) => {
  const { company } = await createCompanyWithSale();
  await createDeposit(company);
  await createNotification(company);
  const page = await openAppInBengali(openApp, company.agent);
  await page.goto('/reports');
  await captureBengaliScreen(page, 'reports', bn.reports.charts.daily);
  await page.goto('/account');
  await captureBengaliScreen(page, 'account', bn.balances.owedToOffice);
  await page.goto('/notifications');
  await captureBengaliScreen(page, 'notifications', bn.notifications.markAllRead);
});

test('More and Setup in Bengali', async ({ openApp }) => {
  const { company } = await createCompanyWithSale();
  const page = await openAppInBengali(openApp, company.admin);
  await captureBengaliScreen(page, 'more', bn.language.title);
  await pressButton(page, bn.setup.title);
  await captureBengaliScreen(page, 'setup', bn.network.home.networkSection);
});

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
  await getText(page, 'লগআউট').waitFor();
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
  await captureBengaliScreen(page, 'sign-in', 'বাস টিকিট কাউন্টার');
  await pressButton(page, /^ভাষা/);
  await captureBengaliScreen(page, 'language', 'এই ডিভাইসের স্ক্রিন, নোটিফিকেশন ও প্রিন্টে');
});

test('a sale in Bengali', async ({ openApp }) => {
  const { company } = await createCompanyWithSale();
  const page = await openAppInBengali(openApp, company.agent);
  await pressControl(page, 'tab', 'হোম');
  await captureBengaliScreen(page, 'dashboard', 'এরপর ছাড়বে');

  await pressControl(page, 'tab', 'বিক্রি');
  await pressControl(page, 'radio', 'Chattogram');
  await captureBengaliScreen(page, 'trip-search', /^1টি ট্রিপ/);
  await pressButton(page, 'তারিখ বাছুন');
  await captureBengaliScreen(page, 'calendar', 'তারিখ বাছুন');
  await page.keyboard.press('Escape');

  await pressButton(page, /^11:30/);
  await pressButton(page, 'সিট C1, খালি');
  await pressButton(page, 'সিট C2, খালি');
  await captureBengaliScreen(page, 'seat-map', 'এগিয়ে যান');

  await pressButton(page, 'এগিয়ে যান');
  await fillField(page, 'মোবাইল', '01700 000123');
  await pressControl(page, 'radio', '৳2,000');
  await captureBengaliScreen(page, 'checkout', 'পুরোনো');

  await pressButton(page, /^বিক্রি ·/);
  await captureBengaliScreen(page, 'ticket', 'ফেরত দিন');
});

test('tickets and departures in Bengali', async ({ openApp }) => {
  const { company, trip, ticket } = await createCompanyWithSale();
  const page = await openAppInBengali(openApp, company.supervisor);
  await page.goto('/find');
  await captureBengaliScreen(page, 'ticket-search', 'সাম্প্রতিক টিকিট');
  await page.goto(`/tickets/${ticket.id}`);
  await pressButton(page, 'রিফান্ড');
  await captureBengaliScreen(page, 'refund', 'ক্যাশে রিফান্ড');
  await page.goto(`/trips/${trip.id}`);
  await captureBengaliScreen(page, 'trip', 'স্টপেজ');
  await page.goto(`/trips/${trip.id}/boarding`);
  await captureBengaliScreen(page, 'boarding', 'A1');
});

test('money and notifications in Bengali', async ({ openApp }) => {
  const { company } = await createCompanyWithSale();
  await createDeposit(company);
  await createNotification(company);
  const page = await openAppInBengali(openApp, company.agent);
  await page.goto('/reports');
  await captureBengaliScreen(page, 'reports', 'নিট বিক্রি');
  await page.goto('/account');
  await captureBengaliScreen(page, 'account', 'অফিসের পাওনা ক্যাশ');
  await page.goto('/notifications');
  await captureBengaliScreen(page, 'notifications', 'সব পড়েছি');
});

test('More and Setup in Bengali', async ({ openApp }) => {
  const { company } = await createCompanyWithSale();
  const page = await openAppInBengali(openApp, company.admin);
  await captureBengaliScreen(page, 'more', 'ভাষা');
  await pressButton(page, 'সেটআপ');
  await captureBengaliScreen(page, 'setup', 'রুট ও ট্রিপ');
});

import { setClock, START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createCost } from '@bus/test/factories/departures';
import { createDeposit } from '@bus/test/factories/money';
import { createTrip } from '@bus/test/factories/network';
import { createScriptedDay } from '@bus/test/factories/scripted-day';
import { createSoldTicket, refundTicket } from '@bus/test/factories/tickets';
import { fillField, getLabelled, getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, captureWhenVisible, stallRequests } from '../support/screenshots';

const LONG_NAME = 'Mohammad Abdur Rahman Chowdhury Talukder Bhuiyan Majumder Ali'.slice(0, 60);
const MAIN_SCREEN = { isMainScreen: true };

function listSeatNumbers(seatCount) {
  return [...'ABCDEFGHIJ'].slice(0, seatCount).map((rowLetter) => `${rowLetter}1`);
}

/** Adds six earlier days of sales to the scripted day. */
async function createScriptedWeek() {
  const company = await createScriptedDay();
  for (const [index, seatCount] of [5, 7, 6, 9, 4, 10].entries()) {
    await setClock(`2027-01-0${index + 3}T09:00:00+06:00`);
    const trip = await createTrip(company, { hoursUntilDeparture: 1, coachNumber: `30${(index % 4) + 1}` });
    await createSoldTicket(company, { trip, seatNumbers: listSeatNumbers(seatCount) });
  }
  await setClock(START_TIME);
  return company;
}

async function scrollDown(page, distance) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

test('the four reports', async ({ openApp }) => {
  const page = await openApp({ client: (await createScriptedWeek()).supervisor, url: '/reports' });
  await captureWhenVisible(page, 'Method', 'reports--daily', MAIN_SCREEN);
  await scrollDown(page, 420);
  await captureScreen(page, 'reports--daily-transactions');

  for (const name of ['Date', 'Counter', 'Coach']) {
    await pressControl(page, 'radio', `By ${name.toLowerCase()}`);
    await captureWhenVisible(page, name, `reports--by-${name.toLowerCase()}`, MAIN_SCREEN);
  }
  await pressButton(page, /^Coach 301,/);
  await captureWhenVisible(page, 'Departure cost', 'report-detail--default');
  await captureQueryStates(page, 'report-detail', '**/v1/reports/daily?*');
});

test('the report filters', async ({ openApp }) => {
  const page = await openApp({ client: (await createScriptedWeek()).supervisor, url: '/reports' });
  await pressControl(page, 'radio', 'By date');
  await pressButton(page, /^Dates:/);
  await captureScreen(page, 'date-range--default', MAIN_SCREEN);
  for (const name of ['8', 'Prev', '8']) await pressButton(page, name);
  await captureWhenVisible(page, /^That is 32 days/, 'date-range--invalid');

  await pressControl(page, 'radio', 'Last 30 days');
  await pressButton(page, 'Filter by agent');
  await pressControl(page, 'radio', /Arif Hossain/);
  await stallRequests(page, '**/v1/reports/export?*');
  await pressButton(page, 'Export to Excel');
  await captureWhenVisible(page, 'Date', 'reports--exporting');
});

test('reports without data', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).agent, url: '/reports' });
  await captureWhenVisible(page, 'Nothing on these dates', 'reports--empty');
  await captureQueryStates(page, 'reports', '**/v1/reports/daily?*');
});

test('my account', async ({ openApp }) => {
  const company = await createScriptedWeek();
  await createDeposit(company, { amountCents: 1_500_000 });
  const page = await openApp({ client: company.agent, url: '/account' });
  await captureWhenVisible(page, 'Cash sales', 'account--default', MAIN_SCREEN);
  await pressControl(page, 'radio', 'Week');
  await scrollDown(page, 440);
  await captureWhenVisible(page, 'This week', 'account--commission');
  await captureQueryStates(page, 'account', '**/v1/balance?*');

  const emptyPage = await openApp({ client: company.supervisor, url: '/account' });
  await getText(emptyPage, 'No transactions yet').waitFor();
  await scrollDown(emptyPage, 900);
  await captureScreen(emptyPage, 'account--empty');
});

test('balances and a new deposit', async ({ openApp }) => {
  const company = await createScriptedDay();
  await createDeposit(company, { amountCents: 10_000 });
  const page = await openApp({ client: company.supervisor, url: '/balances' });
  await captureWhenVisible(page, 'Rafiq Mia', 'balances--default');
  await pressButton(page, /^Rafiq Mia/);
  await captureWhenVisible(page, 'Today', 'account--staff');

  await pressButton(page, 'Record deposit');
  await fillField(page, 'Amount', '0');
  await pressButton(page, 'Record deposit');
  await captureWhenVisible(page, /^Enter an amount above 0/, 'deposit-form--invalid');
  await pressButton(page, 'Deposit all');
  await captureScreen(page, 'deposit-form--default', MAIN_SCREEN);
  await stallRequests(page, '**/v1/deposits');
  await pressButton(page, 'Record deposit · ৳700');
  await captureScreen(page, 'deposit-form--submitting');

  const listPage = await openApp({ client: company.supervisor, url: '/balances' });
  await captureQueryStates(listPage, 'balances', '**/v1/balances?*');
});

test('confirming a deposit', async ({ openApp }) => {
  const company = await createScriptedDay();
  await createDeposit(company);
  const page = await openApp({ client: company.admin, url: '/deposits' });
  await captureWhenVisible(page, '৳300', 'deposits--default', MAIN_SCREEN);
  await pressButton(page, /৳300/);
  await pressButton(page, 'Delete deposit');
  await captureScreen(page, 'deposit--delete');
  await pressButton(page, 'Cancel');

  await fillField(page, 'Amount you counted', '290');
  await pressButton(page, /^Confirm deposit/);
  await captureWhenVisible(page, /isn’t the recorded amount/, 'deposit--mismatch', MAIN_SCREEN);
  await fillField(page, 'Amount you counted', '300');
  await pressButton(page, /^Confirm deposit/);
  await captureWhenVisible(page, 'Confirmed by', 'deposit--confirmed');
  await captureQueryStates(page, 'deposit', '**/v1/deposits/*');
});

test('a duplicate deposit, one without a counter, and a deleted one', async ({ openApp }) => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);
  const page = await openApp({ client: company.admin, url: '/deposits/new' });
  await fillField(page, 'Amount', '300');
  await pressButton(page, 'Whose cash: Choose');
  await captureWhenVisible(page, 'Arif Hossain', 'deposit-form--staff-picker');
  await pressControl(page, 'radio', /^Arif Hossain/);
  await captureWhenVisible(page, 'Record another · ৳300', 'deposit-form--duplicate', MAIN_SCREEN);

  await pressButton(page, /^Whose cash/);
  await pressControl(page, 'radio', /^Administrator/);
  await pressButton(page, 'Record deposit · ৳300');
  await captureWhenVisible(page, /^Choose the counter/, 'deposit-form--counter');

  await company.supervisor.delete(`/v1/deposits/${deposit.id}`);
  const detailPage = await openApp({ client: company.admin, url: `/deposits/${deposit.id}` });
  await captureWhenVisible(detailPage, 'Deposit not found', 'deposit--deleted');
});

test('deposits without data', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).supervisor, url: '/deposits' });
  await captureWhenVisible(page, 'No deposits yet', 'deposits--empty');
  await captureQueryStates(page, 'deposits', '**/v1/deposits*');
});

test('long names, 8-digit amounts and negative figures', async ({ openApp }) => {
  const company = await createTestCompany({ fareCents: 987_654_350, agent: { displayName: LONG_NAME } });
  const trip = await createTrip(company, { hoursUntilDeparture: 5, coachNumber: 'DHAKA METRO 11-2233' });
  await setClock('2027-01-08T18:00:00+06:00');
  const ticket = await createSoldTicket(company, { trip, seatNumbers: listSeatNumbers(10) });
  await setClock(START_TIME);
  await refundTicket(company.supervisor, ticket, { seatNumbers: ['A1', 'B1'] });
  await createCost(company, trip, { amountCents: 99_999_999 });
  const deposit = await createDeposit(company, { amountCents: 8_765_432_150 });

  const page = await openApp({ client: company.supervisor, url: '/reports' });
  await pressControl(page, 'radio', 'By date');
  await captureWhenVisible(page, 'Date', 'reports--extreme', MAIN_SCREEN);
  await page.goto('/balances');
  await captureWhenVisible(page, LONG_NAME, 'balances--extreme', MAIN_SCREEN);
  await getText(page, LONG_NAME).click();
  await getLabelled(page, /^Cash sales/).waitFor();
  await captureScreen(page, 'account--extreme', MAIN_SCREEN);
  await page.goto(`/deposits/${deposit.id}`);
  await captureWhenVisible(page, 'Recorded by', 'deposit--extreme', MAIN_SCREEN);
});

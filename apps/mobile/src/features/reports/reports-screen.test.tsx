import { setClock, START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createScriptedDay } from '@bus/test/factories/scripted-day';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { beforeAll, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

let company;

beforeAll(async () => {
  await setClock(START_TIME);
  company = await createScriptedDay();
});

async function renderReports(client) {
  const device = await renderApp({ client, url: '/reports' });
  await screen.findByText('Transactions');
  return device;
}

test("the dashboard's shortcut opens the agent's own daily sales", async () => {
  await renderApp({ client: company.agent });

  await pressButton('Reports');

  expect(await screen.findByLabelText('Net sales ৳3,150')).toBeOnTheScreen();
});

test('an agent has no agent filter', async () => {
  await renderReports(company.agent);

  expect(screen.queryByRole('button', { name: 'Filter by agent' })).toBeNull();
});

test('a supervisor filters the report by agent', async () => {
  await renderReports(company.supervisor);

  await pressButton('Filter by agent');
  await pressControl('radio', /Rafiq Mia/);

  expect(await screen.findByLabelText('Net sales ৳700')).toBeOnTheScreen();
});

test('each bar of the chart states its amount', async () => {
  await renderReports(company.supervisor);

  await pressControl('radio', 'By date');

  expect(await screen.findByRole('img', { name: 'Sat 9 Jan: ৳3,850' })).toBeOnTheScreen();
});

test('the card row opens its typed references', async () => {
  await renderReports(company.supervisor);

  await pressButton(/^Card, Typed/);

  expect(await screen.findByLabelText('Net sales ৳500')).toBeOnTheScreen();
  expect(await screen.findByText(/Ref 004411/)).toBeOnTheScreen();
});

test.each([
  ['By date', /^Sat 9 Jan,/, 'Refunds −৳550'],
  ['By coach', /^Coach 301,/, 'Margin ৳1,750'],
  ['By counter', /^Uttara counter,/, 'Net sales ৳700'],
])('a row of the report "%s" opens its detail', async (reportName, rowName, expectedLabel) => {
  await renderReports(company.supervisor);
  await pressControl('radio', reportName);

  await pressButton(rowName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a preset changes the dates', async () => {
  await renderReports(company.agent);

  await pressButton('Dates: Today');
  await pressControl('radio', 'Yesterday');

  expect(await screen.findByText('Nothing on these dates')).toBeOnTheScreen();
});

test('two taps on the calendar choose a range', async () => {
  await renderReports(company.agent);
  await pressButton('Dates: Today');

  await pressButton('3');
  await pressButton('8');
  await pressButton('Show 3–8 Jan');

  expect(await screen.findByRole('button', { name: 'Dates: 3–8 Jan' })).toBeOnTheScreen();
});

test('a 32-day range is refused with its length and the limit', async () => {
  await renderReports(company.agent);
  await pressButton('Dates: Today');

  await pressButton('8');
  await pressButton('Prev');
  await pressButton('8');

  expect(await screen.findByText('That is 32 days. Choose 31 days or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show 8 Dec – 8 Jan' })).toBeDisabled();
});

test('the export shares the report on screen as an XLSX file', async () => {
  const { fileSharing } = await renderReports(company.agent);
  await pressControl('radio', 'By coach');

  await pressButton('Export to Excel');

  await waitFor(() =>
    expect(fileSharing.sharedFiles).toMatchObject([
      { fileName: 'sales-by-coach_2027-01-03_2027-01-09.xlsx' },
    ]),
  );
});

test('a failure of the share sheet is reported', async () => {
  const { fileSharing } = await renderReports(company.agent);
  fileSharing.shareFile = () => Promise.reject(new Error('No share target'));

  await pressButton('Export to Excel');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('the total row opens the figures of the whole report', async () => {
  await renderReports(company.supervisor);

  await pressButton(/^Total,/);

  expect(await screen.findByLabelText('Margin ৳3,550')).toBeOnTheScreen();
});

test('an empty report offers other dates', async () => {
  await renderApp({ client: (await createTestCompany()).agent, url: '/reports' });

  await pressButton('Choose other dates');

  expect(await screen.findByRole('radio', { name: 'Last 30 days' })).toBeOnTheScreen();
});

import { setClock, START_TIME } from '@bus/test/clock';
import { createDeposit } from '@bus/test/factories/money';
import { createScriptedDay } from '@bus/test/factories/scripted-day';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

let company;

beforeAll(async () => {
  await setClock(START_TIME);
  company = await createScriptedDay();
  await createDeposit(company, { amountCents: 12_000 });
});

test('the balance is shown with the sum that explains it', async () => {
  await renderApp({ client: company.agent, url: '/more' });

  await pressButton('My account');

  expect(await screen.findByLabelText('Cash owed to the office ৳350')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash sales ৳2,200')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash refunds −৳550')).toBeOnTheScreen();
  expect(screen.getByLabelText('Costs paid in cash −৳300')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirmed deposits −৳1,000')).toBeOnTheScreen();
});

test('the cash in the drawer excludes an unconfirmed deposit', async () => {
  await renderApp({ client: company.agent, url: '/account' });

  expect(await screen.findByLabelText('Should be in the drawer ৳230')).toBeOnTheScreen();
});

test('commission is shown for the chosen period', async () => {
  await renderApp({ client: company.agent, url: '/account' });

  await pressControl('radio', 'Month');

  expect(await screen.findByLabelText('This month ৳155')).toBeOnTheScreen();
});

test('a tapped bar shows the commission of its period', async () => {
  await renderApp({ client: company.agent, url: '/account' });

  await pressButton('Yesterday: ৳0');

  expect(await screen.findByLabelText('Yesterday ৳0')).toBeOnTheScreen();
});

test('a transaction opens its ticket', async () => {
  await renderApp({ client: company.agent, url: '/account' });

  await pressButton(/Ref TXN7788/);

  expect(await screen.findByText('Nusrat Jahan')).toBeOnTheScreen();
});

test('the commission filter lists reversals', async () => {
  await renderApp({ client: company.agent, url: '/account' });

  await pressControl('radio', 'Commission');

  expect(await screen.findAllByText('Commission reversed')).toHaveLength(3);
});

test("a supervisor opens a user's account from the balances", async () => {
  await renderApp({ client: company.supervisor, url: '/balances' });

  await pressButton(/Rafiq Mia/);

  expect(await screen.findByLabelText('Cash owed to the office ৳700')).toBeOnTheScreen();
});

test("a deposit started from an account names the account's user", async () => {
  await renderApp({ client: company.supervisor, url: `/balances/${company.agent.user.id}` });

  await pressButton('Record deposit');

  expect(await screen.findByLabelText('Whose cash: Arif Hossain')).toBeOnTheScreen();
});

test.each(['/balances', '/deposits', '/deposits/new'])('an agent is denied %s', async (url) => {
  await renderApp({ client: company.agent, url });

  expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
});

import { nodeFetch, readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createDeposit } from '@bus/test/factories/money';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function chooseUser(name) {
  await pressButton('Whose cash: Choose');
  await pressControl('radio', name);
}

/** Opens the form from the list, and chooses the agent, who has 500.00 in cash. */
async function renderDepositForm(fetch) {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);
  await renderApp({ client: company.supervisor, url: '/deposits', fetch });
  await screen.findByText('No deposits yet');
  await pressButton('Record deposit');
  await chooseUser(/Arif Hossain/);
}

/** Opens an unconfirmed deposit of 300.00 from the list. */
async function renderDeposit(role) {
  const company = await createTestCompany();
  await createDeposit(company, { amountCents: 30_000 });
  await renderApp({ client: company[role], url: '/deposits' });
  await pressButton(/Arif Hossain/);
}

test('a recorded deposit appears in the list', async () => {
  await renderDepositForm();
  await pressButton('Deposit all');

  await pressButton('Record deposit · ৳500');

  expect(await screen.findByText('Today · Sayedabad counter')).toBeOnTheScreen();
});

test("an amount above the user's cash shows a warning", async () => {
  await renderDepositForm();

  await fillField('Amount', '5,000');

  expect(await screen.findByText(/more than the ৳500/)).toBeOnTheScreen();
});

test('an empty form shows a message under each required field', async () => {
  await renderApp({ client: (await createTestCompany()).supervisor, url: '/deposits/new' });

  await pressButton('Record deposit');

  expect(await screen.findByText('Choose whose cash this is.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount, such as 1,500 or 99.50.')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await renderDepositForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('an edited amount appears on the deposit', async () => {
  await renderDeposit('supervisor');
  await pressButton('Edit deposit');
  await fillField('Amount', '450.50');

  await pressButton('Save');

  expect(await screen.findByText('৳450.50')).toBeOnTheScreen();
});

test('a deleted deposit leaves the list', async () => {
  await renderDeposit('supervisor');

  await pressButton('Delete deposit');
  await pressButton('Delete');

  expect(await screen.findByText('No deposits yet')).toBeOnTheScreen();
});

test('an admin confirms the counted amount', async () => {
  await renderDeposit('admin');
  await fillField('Amount you counted', '300');

  await pressButton('Confirm deposit · ৳300');

  expect(await screen.findByText('Confirmed by')).toBeOnTheScreen();
});

test('a different counted amount is refused', async () => {
  await renderDeposit('admin');
  await fillField('Amount you counted', '290');

  await pressButton('Confirm deposit · ৳290');

  expect(await screen.findByText(/isn’t the recorded amount/)).toBeOnTheScreen();
});

test('an agent sees their own deposit without its actions', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);

  await renderApp({ client: company.agent, url: `/deposits/${deposit.id}` });

  expect(await screen.findByText('Slip 14')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /deposit/ })).toBeNull();
});

test('a link to a deleted deposit says so', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);
  await readBody(company.supervisor.delete(`/v1/deposits/${deposit.id}`));

  await renderApp({ client: company.admin, url: `/deposits/${deposit.id}` });

  expect(await screen.findByText('Deposit not found')).toBeOnTheScreen();
});

test('a deposit that is deleted while it is open says so', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company, { amountCents: 30_000 });
  await renderApp({ client: company.admin, url: `/deposits/${deposit.id}` });
  await fillField('Amount you counted', '300');
  await readBody(company.supervisor.delete(`/v1/deposits/${deposit.id}`));

  await pressButton('Confirm deposit · ৳300');

  expect(await screen.findByText('Deposit not found')).toBeOnTheScreen();
});

test('the form says when the same deposit is already recorded', async () => {
  const company = await createTestCompany();
  await createDeposit(company, { amountCents: 30_000 });
  await renderApp({ client: company.supervisor, url: '/deposits/new' });
  await chooseUser(/Arif Hossain/);

  await fillField('Amount', '300');

  expect(await screen.findByRole('button', { name: 'Record another · ৳300' })).toBeOnTheScreen();
});

test('the form asks for a counter when neither the user nor the recorder has one', async () => {
  await renderApp({ client: (await createTestCompany()).admin, url: '/deposits/new' });
  await chooseUser(/Administrator/);
  await fillField('Amount', '300');
  await pressButton('Record deposit · ৳300');

  await pressButton('Counter: Choose');
  await pressControl('radio', /^Sayedabad counter/);
  await pressButton('Record deposit · ৳300');

  expect(await screen.findByText('Deposit recorded')).toBeOnTheScreen();
});

test('Back offers no discard while the deposit is being recorded', async () => {
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  await renderDepositForm(async (request) => {
    if (request.method === 'POST') await released;
    return nodeFetch(request);
  });
  await pressButton('Deposit all');
  await pressButton('Record deposit · ৳500');

  await pressButton('Back');

  expect(screen.queryByText('Discard what you typed?')).toBeNull();
  releaseRequest();
  expect(await screen.findByText('Today · Sayedabad counter')).toBeOnTheScreen();
});

import { readBody } from '@bus/test/api-client';
import {
  createCompanyWithAgent,
  createUserManager,
  createUserWithPermissions,
  requestPasswordReset,
  updateUser,
} from '@bus/test/factories/accounts';
import { createEmptyCompany } from '@bus/test/factories/companies';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

function renderUser(user, client = company.admin) {
  return renderApp({ client, url: `/setup/users/${user.id}` });
}

async function fillNewUser(username) {
  await renderApp({ client: company.admin, url: '/setup/users/new' });
  await fillField('Full name', 'Rina Das');
  await fillField('Username', username);
  await fillField('Password', 'first-password');
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function findUser(query) {
  const { items } = await readBody(company.admin.get('/v1/users', { query }));
  return items[0];
}

test('a company without staff is asked to add users', async () => {
  await renderApp({ client: (await createEmptyCompany()).admin, url: '/setup/users' });

  expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
});

test('a search narrows the list', async () => {
  await renderApp({ client: company.admin, url: '/setup/users' });
  await screen.findByText('Administrator (you)');

  await fillField('Search name, role or counter', 'arif');

  await waitFor(() => expect(screen.queryByText('Administrator (you)')).not.toBeOnTheScreen());
  expect(await screen.findByText('Arif Hossain')).toBeOnTheScreen();
});

test('a new user is saved with the chosen role, counter and typed amounts', async () => {
  await readBody(
    company.admin.post('/v1/counters', { name: 'Uttara counter', stopId: company.counter.stopId }),
  );
  await fillNewUser('rina');
  await pressButton('Role: Agent');
  await pressControl('radio', /^Supervisor/);
  await pressButton('Counter: No counter');
  await pressControl('radio', /^Uttara counter/);
  await fillField('Refund limit', '2,500');
  await fillField('Commission', '৭.৫');

  await saveForm();

  expect(await findUser('rina')).toMatchObject({
    roleName: 'supervisor',
    counterName: 'Uttara counter',
    refundLimitCents: 250_000,
    commissionRate: 0.075,
  });
});

test("a new user starts at the company's only counter", async () => {
  await fillNewUser('rina');

  await saveForm();

  expect((await findUser('rina')).counterName).toBe('Sayedabad counter');
});

test('the agent role is not preselected for a user who cannot grant it', async () => {
  const client = await createUserWithPermissions(company, ['users.manage']);

  await renderApp({ client, url: '/setup/users/new' });

  expect(await screen.findByRole('button', { name: 'Role: Choose' })).toBeOnTheScreen();
});

test('a duplicate username is named, and the form keeps its input', async () => {
  await fillNewUser('Agent');

  await pressButton('Save');

  expect(await screen.findByText('Someone already has this username.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Rina Das');
});

test.each([
  ['Password', 'short', 'Use 8 to 200 characters.'],
  ['Commission', '21', 'Enter a percentage from 0 to 20.'],
  ['Refund limit', '1.500', /^That could mean two amounts/],
])('%s "%s" shows its message', async (label, text, expectedMessage) => {
  await fillNewUser('rina');
  await fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the list marks a user after they are disabled', async () => {
  await renderApp({ client: company.admin, url: '/setup/users' });
  await pressButton(/^Arif Hossain/);
  await pressControl('checkbox', 'Account is active');

  await saveForm();

  expect(await screen.findByText('Disabled')).toBeOnTheScreen();
});

test('saving does not enable a user who was disabled while the form was open', async () => {
  await renderUser(company.agent.user);
  await fillField('Commission', '6');
  await updateUser(company, company.agent.user, { isActive: false });

  await saveForm();

  expect(await findUser('arif')).toMatchObject({ isActive: false, commissionRate: 0.06 });
});

test('disabling the last admin says why it is refused', async () => {
  await renderUser(company.admin.user);
  await pressControl('checkbox', 'Account is active');

  await pressButton('Save');

  expect(await screen.findByText(/^This is the only active admin/)).toBeOnTheScreen();
});

test('a user is deleted after a confirmation', async () => {
  await renderUser(company.agent.user);

  await pressButton('Delete user');
  await pressButton('Delete');
  await screen.findByText('Deleted');

  expect(await findUser('arif')).toBeUndefined();
});

test('the displayed reset code resets the password', async () => {
  await renderUser(company.agent.user);

  await pressButton('Issue a reset code');
  await pressButton('Issue code');

  const code = (await screen.findByText(/^\d{4} \d{4}$/)).children.join('');
  expect((await requestPasswordReset(company, code)).status).toBe(204);
});

test('a user with more permissions is read-only', async () => {
  await renderUser(company.admin.user, await createUserManager(company));

  expect(await screen.findByText(/you can’t change their account/)).toBeOnTheScreen();
});

test('choosing a role with more permissions says why it is refused', async () => {
  await renderUser(company.agent.user, await createUserManager(company));
  await pressButton('Role: Agent');
  await pressControl('radio', /^Admin/);

  await pressButton('Save');

  expect(await screen.findByText(/^You can’t give a role/)).toBeOnTheScreen();
});

test('an agent cannot open the user list', async () => {
  await renderApp({ client: company.agent, url: '/setup/users' });

  expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
});

test("a disabled user's app returns to sign-in", async () => {
  await updateUser(company, company.agent.user, { isActive: false });

  await renderApp({ client: company.agent });

  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
});

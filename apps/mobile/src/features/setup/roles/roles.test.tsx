import { readBody } from '@bus/test/api-client';
import {
  createCompanyWithAgent,
  createRole,
  createUserManager,
  updateUser,
} from '@bus/test/factories/accounts';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

test('a built-in role lists what it allows in plain words', async () => {
  await renderApp({ client: company.admin, url: `/setup/roles/${company.roleIds.agent}` });

  expect(await screen.findByLabelText('Allowed: Sell tickets')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not allowed: Approve refunds')).toBeOnTheScreen();
});

test('a copy of a built-in role appears in the list', async () => {
  await renderApp({ client: company.admin, url: '/setup/roles' });
  await pressButton(/^Agent/);
  await pressButton('Copy to a new role');
  await fillField('Role name', 'Senior agent');
  await pressControl('checkbox', 'See manifests');

  await pressButton('Save');

  expect(await screen.findByText('6 permissions · 0 users')).toBeOnTheScreen();
});

test('an edited role is saved with the checked permissions', async () => {
  const role = await createRole(company, { permissions: ['tickets.print'] });
  await renderApp({ client: company.admin, url: `/setup/roles/${role.id}` });
  await pressControl('checkbox', 'Print tickets');
  await pressControl('checkbox', 'Confirm deposits');

  await pressButton('Save');
  await screen.findByText('Saved');

  const { permissions } = await readBody(company.admin.get(`/v1/roles/${role.id}`));
  expect(permissions).toEqual(['deposits.confirm']);
});

test('a permission that the user lacks cannot be checked', async () => {
  await renderApp({ client: await createUserManager(company), url: '/setup/roles/new' });

  expect(await screen.findByRole('checkbox', { name: 'Confirm deposits' })).toBeDisabled();
});

test('deleting a role in use names its user', async () => {
  const role = await createRole(company);
  await updateUser(company, company.agent.user, { roleId: role.id });
  await renderApp({ client: company.admin, url: `/setup/roles/${role.id}` });

  await pressButton('Delete role');
  await pressButton('Delete');

  expect(await screen.findByText('Arif Hossain')).toBeOnTheScreen();
});

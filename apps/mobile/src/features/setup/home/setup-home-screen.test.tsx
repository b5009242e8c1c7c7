import { createUserWithPermissions, updateUser } from '@bus/test/factories/accounts';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

test("the checklist's button opens the first step that is not done", async () => {
  const company = await createTestCompany();
  await renderApp({ client: company.admin, url: '/setup' });

  await pressButton('Add a trip');

  expect(await screen.findByLabelText('Coach number')).toBeOnTheScreen();
});

test('an agent cannot open setup', async () => {
  const company = await createTestCompany();

  await renderApp({ client: company.agent, url: '/setup' });

  expect(await screen.findByRole('button', { name: /home/i })).toBeOnTheScreen();
});

test('a user who manages only users sees no network links', async () => {
  const company = await createTestCompany();
  const client = await createUserWithPermissions(company, ['users.manage']);

  await renderApp({ client, url: '/setup' });

  await screen.findByText('Users');
  expect(screen.queryByText('Stops')).toBeNull();
});

test('trip search tells an admin without a counter that selling needs one', async () => {
  const company = await createTestCompany();
  await createTrip(company);

  await renderApp({ client: company.admin, url: '/sell' });

  expect(await screen.findByText('You need a counter to sell tickets.')).toBeOnTheScreen();
});

test('the checklist sends a user who cannot add staff to an admin', async () => {
  const company = await createTestCompany();
  await createTrip(company);
  for (const { user } of [company.agent, company.supervisor])
    await updateUser(company, user, { isActive: false });
  const client = await createUserWithPermissions(company, ['setup.manage'], { counterId: null });

  await renderApp({ client, url: '/setup' });

  expect(await screen.findByText('Ask an admin to give someone a counter.')).toBeOnTheScreen();
});

test('trip search sends a user who cannot take a counter to an admin', async () => {
  const company = await createTestCompany();
  await createTrip(company);
  const client = await createUserWithPermissions(company, ['setup.manage', 'tickets.sell'], {
    counterId: null,
  });

  await renderApp({ client, url: '/sell' });

  expect(await screen.findByText(/An admin can assign one to your account/)).toBeOnTheScreen();
});

import { readBody } from '@bus/test/api-client';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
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
  const role = await readBody(
    company.admin.post('/v1/roles', { name: 'Personnel', permissions: ['users.manage'] }),
  );

  await renderApp({ client: await createSignedInUser(company, { roleId: role.id }), url: '/setup' });

  await screen.findByText('Users');
  expect(screen.queryByText('Stops')).toBeNull();
});

test('trip search tells an admin without a counter that selling needs one', async () => {
  const company = await createTestCompany();
  await createTrip(company);

  await renderApp({ client: company.admin, url: '/sell' });

  expect(await screen.findByText('You need a counter to sell tickets.')).toBeOnTheScreen();
});

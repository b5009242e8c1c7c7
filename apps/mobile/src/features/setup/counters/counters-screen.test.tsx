import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

test('an admin without a counter sells at the one that they add', async () => {
  const company = await createTestCompany();
  await renderApp({ client: company.admin, url: '/setup/counters' });
  await pressButton('Add a counter');
  await fillField('Counter name', 'Head office');
  await pressButton('Stop: Choose');
  await pressControl('radio', 'Cumilla');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Head office.*Yours/ })).toBeOnTheScreen();
});

test('a counter needs a stop', async () => {
  const company = await createEmptyCompany();
  await renderApp({ client: company.admin, url: '/setup/counters/new' });

  await pressButton('Save');

  expect(await screen.findByText('Choose the stop where this counter is.')).toBeOnTheScreen();
});

import { createEmptyCompany } from '@bus/test/factories/companies';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function renderCompany() {
  const company = await createEmptyCompany();
  await renderApp({ client: company.admin, url: '/setup/company' });
  return company;
}

test('the name and ticket footer are saved', async () => {
  const { admin } = await renderCompany();
  await fillField('Company name', 'Padma Lines');
  await fillField('Ticket footer (optional)', 'Safe journey');

  await pressButton('Save');
  await screen.findByText('Saved');

  expect((await admin.get('/v1/company')).body).toMatchObject({
    name: 'Padma Lines',
    ticketFooter: 'Safe journey',
  });
});

test('the ticket preview shows the typed footer', async () => {
  await renderCompany();

  await fillField('Ticket footer (optional)', 'Safe journey');

  expect(await screen.findByText('Safe journey')).toBeOnTheScreen();
});

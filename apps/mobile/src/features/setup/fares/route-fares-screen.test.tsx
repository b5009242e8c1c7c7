import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { createLongRoute, listItems } from '@bus/test/factories/network';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

const FULL_FARE_LABEL = 'Fare from Dhaka Sayedabad to Chattogram';

async function renderFares(company, routeName = /^Dhaka – Chattogram/) {
  await renderApp({ client: company.admin, url: '/setup/fares' });
  await pressButton(routeName);
}

async function saveFares(company) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return listItems(company, '/v1/fares');
}

test('a segment with an empty amount is marked', async () => {
  await renderFares(await createTestCompany());

  await fillField(FULL_FARE_LABEL, '');

  expect(await screen.findByText('No fare')).toBeOnTheScreen();
});

test('saving an empty amount deletes the fare', async () => {
  const company = await createTestCompany();
  await renderFares(company);

  await fillField(FULL_FARE_LABEL, '');

  expect(await saveFares(company)).toHaveLength(2);
});

test('a fare can be set for one coach layout', async () => {
  const company = await createTestCompany();
  await renderFares(company);
  await pressButton('Fares for: All coaches');
  await pressControl('radio', /^AC/);

  await fillField(FULL_FARE_LABEL, '১,২০০');

  expect((await saveFares(company)).at(-1)).toMatchObject({
    layoutId: company.layout.id,
    amountCents: 120_000,
  });
});

test('an ambiguous amount gets a message', async () => {
  await renderFares(await createTestCompany());

  await fillField(FULL_FARE_LABEL, '1.500');

  expect(await screen.findByText(/could mean two amounts/)).toBeOnTheScreen();
});

test('a long route saves the fares typed under each starting stop', async () => {
  const company = await createEmptyCompany();
  await createLongRoute(company, 10);
  await renderFares(company, /^Local service/);

  await fillField('Fare from Stop 1 to Stop 2', '20');
  await pressButton('Next stop');
  await fillField('Fare from Stop 2 to Stop 3', '30');

  expect(await saveFares(company)).toMatchObject([{ amountCents: 2000 }, { amountCents: 3000 }]);
});

import { createTestCompany } from '@bus/test/factories/companies';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

const DAY_RULE = { minHoursBeforeDeparture: 24, feePercent: 10 };

async function renderCancelRules(cancelRules) {
  const company = await createTestCompany({ cancelRules });
  await renderApp({ client: company.admin, url: '/setup/cancel-rules' });
}

test('rules are drawn as bands, and the last band gives no refund', async () => {
  await renderCancelRules([DAY_RULE, { minHoursBeforeDeparture: 48, feePercent: 0 }]);

  const bands = await screen.findAllByLabelText(/\d h\b/);

  expect(bands.map((band) => band.props.accessibilityLabel)).toEqual([
    '48 h or more, No fee',
    '24–48 h, 10% fee',
    'Under 24 h, No refund',
  ]);
});

test('a new rule appears as a band', async () => {
  await renderCancelRules([]);
  await pressButton('Add a rule');
  await fillField('Hours before departure', '6');
  await fillField('Cancellation fee', '12.5');

  await pressButton('Save');

  expect(await screen.findByLabelText('6 h or more, 12.5% fee')).toBeOnTheScreen();
});

test('the last band can be given its own fee', async () => {
  await renderCancelRules([DAY_RULE]);
  await pressButton('Under 24 h, No refund');
  await fillField('Cancellation fee', '50');

  await pressButton('Save');

  expect(await screen.findByLabelText('Under 24 h, 50% fee')).toBeOnTheScreen();
  expect(screen.queryByText('No refund')).not.toBeOnTheScreen();
});

test('an edited rule changes its band', async () => {
  await renderCancelRules([DAY_RULE]);
  await pressButton('24 h or more, 10% fee');
  await fillField('Hours before departure', '0');

  await pressButton('Save');

  expect(await screen.findByLabelText('Any time, 10% fee')).toBeOnTheScreen();
});

test('a second rule for the same hours is refused under its field', async () => {
  await renderCancelRules([DAY_RULE]);
  await pressButton('Add a rule');
  await fillField('Hours before departure', '24');
  await fillField('Cancellation fee', '5');

  await pressButton('Save');

  expect(await screen.findByText('There is already a rule for this many hours.')).toBeOnTheScreen();
});

test('deleting the only rule leaves no fees', async () => {
  await renderCancelRules([DAY_RULE]);
  await pressButton('24 h or more, 10% fee');

  await pressButton('Delete rule');
  await pressButton('Delete');

  expect(await screen.findByText('No cancellation fees')).toBeOnTheScreen();
});

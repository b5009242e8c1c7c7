import { createApiClient } from '@bus/test/api-client';
import {
  createCompanyWithAgent,
  issueResetCode,
  NEW_PASSWORD,
  readEmailedCode,
  requestSignIn,
} from '@bus/test/factories/accounts';
import { TEST_PASSWORD } from '@bus/test/factories/companies';
import { fillField, pressButton, pressControl } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

async function submitNewPassword() {
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Set new password');
}

/** Types the account on the sign-in screen, which passes it to the reset form. */
async function openResetCodeForm(codeSourceLabel) {
  await renderApp();
  await fillField('Company code', company.code);
  await fillField('Username', 'agent');
  await pressButton('Forgot password?');
  await pressControl('radio', codeSourceLabel);
  await pressButton('Continue');
  await screen.findByLabelText('Reset code');
}

test('a password change keeps this device signed in', async () => {
  const device = await renderApp({ client: company.agent, url: '/more' });
  await pressButton('Change password');
  await fillField('Current password', TEST_PASSWORD);

  await submitNewPassword();
  await screen.findByText('Password changed');

  const token = JSON.parse(await device.secureStore.getItem('session-token'));
  expect((await createApiClient({ token }).get('/v1/sessions/current')).status).toBe(200);
});

test('an incorrect current password is named under its field', async () => {
  await renderApp({ client: company.agent, url: '/change-password' });
  await fillField('Current password', 'incorrect');

  await submitNewPassword();

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('a user resets their password with an emailed code and signs in', async () => {
  await openResetCodeForm('Email me a code');
  await fillField('Reset code', await readEmailedCode(company));

  await submitNewPassword();
  await fillField('Password', NEW_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Sell' })).toBeOnTheScreen();
});

test("a user resets their password with an admin's code", async () => {
  await openResetCodeForm('I have a code');
  await fillField('Reset code', await issueResetCode(company));

  await submitNewPassword();
  await screen.findByText('Password changed. Sign in with the new one.');

  expect((await requestSignIn(company, { password: NEW_PASSWORD })).status).toBe(201);
});

test('an incorrect code is refused, and the form keeps the new password', async () => {
  await openResetCodeForm('I have a code');
  await fillField('Reset code', '0000 0000');

  await submitNewPassword();

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

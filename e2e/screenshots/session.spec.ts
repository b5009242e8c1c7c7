import { createTestCompany } from '@bus/test/factories/companies';
import { getLabelled, getText, pressButton, pressControl, submitSignIn } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, stallRequests } from '../support/screenshots';

test('sign-in states', async ({ openApp }) => {
  const page = await openApp();
  await getLabelled(page, 'Username').waitFor();
  await captureScreen(page, 'sign-in--default', { isMainScreen: true });
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in--invalid');
  await submitSignIn(page, 'MEGHNA', 'agent1');
  await getText(page, /^Invalid credentials/).waitFor();
  await captureScreen(page, 'sign-in--refused');
  await stallRequests(page, '**/v1/sessions');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in--submitting');
  await getText(page, /^Sign-in unavailable/).waitFor();
  await captureScreen(page, 'sign-in--unavailable');
});

test('the More tab', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).admin });
  await pressControl(page, 'tab', 'More');
  await captureScreen(page, 'more--default', { isMainScreen: true });
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'more--sign-out');
});

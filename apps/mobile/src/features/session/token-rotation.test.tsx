import { createCompanyWithAgent, NEW_PASSWORD } from '@bus/test/factories/accounts';
import { TEST_PASSWORD } from '@bus/test/factories/companies';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { setUpAppState } from '@bus/test/mobile/app-state';
import { createDelayingNetwork } from '@bus/test/mobile/network';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();
const setAppState = setUpAppState();

test('a poll that is refused during a password change does not sign the user out', async () => {
  const network = createDelayingNetwork('/password/change');
  const responses = [];
  async function recordResponse(request) {
    const response = await network.fetch(request);
    responses.push(response);
    return response;
  }
  const { agent } = await createCompanyWithAgent();
  await renderApp({ client: agent, url: '/change-password', fetch: recordResponse });
  await fillField('Current password', TEST_PASSWORD);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Set new password');
  await network.serverResponded;

  await setAppState('active');
  await waitFor(() =>
    expect(responses.some(({ status, bodyUsed }) => status === 401 && bodyUsed)).toBe(true),
  );
  network.deliverResponse();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

import { nodeFetch } from '@bus/test/api-client';
import { createTestCompany, createUser, TEST_PASSWORD } from '@bus/test/factories/companies';
import { fillField, pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

async function submitSignIn(company, username, password = TEST_PASSWORD) {
  await fillField('Company code', company.code);
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test("signing in opens the dashboard of the user's counter", async () => {
  await renderApp();

  await submitSignIn(await createTestCompany(), 'agent');

  expect(await screen.findByText('Sayedabad counter')).toBeOnTheScreen();
});

test('the token is kept in secure storage only', async () => {
  const device = await renderApp();

  await submitSignIn(await createTestCompany(), 'agent');
  await screen.findByText('Tickets sold');

  const token = JSON.parse(await device.secureStore.getItem('session-token'));
  expect(token).toHaveLength(43);
  expect([...device.keyValueStore.items.values()].join()).not.toContain(token);
});

test.each([
  ['Invalid credentials', {}, 'wrong-password'],
  ['Account disabled', { isActive: false }, TEST_PASSWORD],
  ['No counter assigned', { counterId: null }, TEST_PASSWORD],
])('a refused sign-in says "%s"', async (expectedMessage, userFields, password) => {
  const company = await createTestCompany();
  const user = await createUser(company, userFields);
  await renderApp();

  await submitSignIn(company, user.username, password);

  expect(await screen.findByText(expectedMessage, { exact: false })).toBeOnTheScreen();
});

test('an empty field shows its message', async () => {
  await renderApp();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your username.')).toBeOnTheScreen();
});

test('an unavailable sign-in is retried by itself', async () => {
  await renderApp({ fetch: jest.fn(nodeFetch).mockRejectedValueOnce(new Error('fetch failed')) });

  await submitSignIn(await createTestCompany(), 'agent');

  expect(await screen.findByText(/^Sign-in unavailable/)).toBeOnTheScreen();
  expect(await screen.findByText('Sayedabad counter')).toBeOnTheScreen();
});

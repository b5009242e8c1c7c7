import { nodeFetch } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { pressButton } from '@bus/test/mobile/actions';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Shortcuts } from '../dashboard/shortcuts';

jest.mock('../dashboard/shortcuts', () => ({ Shortcuts: jest.fn() }));

setUpScreenTests();

let company;
beforeEach(async () => {
  Shortcuts.mockReset();
  company = await createTestCompany();
});

describe('a guarded screen', () => {
  test('opens with its permission', async () => {
    await renderApp({ client: company.admin, url: '/setup/routes' });

    expect(await screen.findByText(company.route.name)).toBeOnTheScreen();
  });

  test('requests nothing without its permission', async () => {
    const fetch = jest.fn(nodeFetch);

    await renderApp({ client: company.agent, url: '/setup/routes', fetch });
    await screen.findByText('Not available for your role');

    expect(fetch.mock.calls.filter(([request]) => request.url.includes('/v1/routes'))).toEqual([]);
  });
});

test.each([
  ['a denied screen', '/setup/routes'],
  ['an unknown link', '/unknown'],
])('%s leads to Home', async (_description, url) => {
  await renderApp({ client: company.agent, url });

  await pressButton('Go to Home');

  expect(await screen.findByText('Gross sales today')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    Shortcuts.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderApp({ client: company.agent });
  });
  afterEach(() => console.error.mockRestore());

  test('is replaced by the crash screen', async () => {
    expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  });

  test('reopens with the user still signed in', async () => {
    await screen.findByText('This screen stopped working');
    Shortcuts.mockReset();

    await pressButton('Reopen');

    expect(await screen.findByText('Gross sales today')).toBeOnTheScreen();
  });
});

import { resolve } from 'node:path';
import { setClock, START_TIME } from '@bus/test/clock';
import { spawnTestServer } from '@bus/test/server/spawn-test-server';
import { buildStoredSession } from '@bus/test/stored-session';
import { test as base, expect } from '@playwright/test';

// Chromium itself logs every request that fails or is refused.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await spawnTestServer(resolve('dev/mobile/dist'));
      await use(server);
      await server.stop();
    },
    { scope: 'worker', auto: true },
  ],

  /**
   * Opens the app on a new device at `url`, signed in as `client` if one is given, and returns its page.
   * The test fails if the app logs an error or a warning.
   */
  openApp: async ({ browser, server }, use) => {
    await setClock(START_TIME);
    const contexts = [];
    const consoleProblems = [];

    await use(async ({ client, url = '/' } = {}) => {
      const { secureItems = [], items = [] } = client ? buildStoredSession(client) : {};
      const localStorage = [...secureItems, ...items].map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect([...new Set(consoleProblems)]).toEqual([]);
  },
});

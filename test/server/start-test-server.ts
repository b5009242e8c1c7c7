import { randomBytes } from 'node:crypto';
import { dropDatabase, getDatabaseUrl } from '@bus/dev-server/databases';
import { buildDevApp } from '@bus/dev-server/dev-app';
import { closeDevEnvironment, createDevEnvironment } from '@bus/dev-server/environment';
import { createLogger } from '@bus/server/logger';

export function createTestDatabaseUrl() {
  return getDatabaseUrl(`bus_ticket_counter_test_${randomBytes(6).toString('hex')}`);
}

/**
 * Starts the server with its fakes on a free loopback port.
 * Without `databaseUrl` it creates a database of its own, and `stop` drops it.
 */
export async function startTestServer({ databaseUrl, logger = createLogger('error'), configureApp } = {}) {
  const resolvedDatabaseUrl = databaseUrl ?? createTestDatabaseUrl();
  const environment = await createDevEnvironment(resolvedDatabaseUrl, logger);
  const app = buildDevApp(environment);
  configureApp?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await closeDevEnvironment(environment);
    if (databaseUrl === undefined) await dropDatabase(resolvedDatabaseUrl);
  }

  return { ...environment, environment, app, url, databaseUrl: resolvedDatabaseUrl, stop: stopServer };
}

import { startTripChangeBus } from '@bus/server/adapters/postgres-trip-change-bus';
import type { Dependencies } from '@bus/server/context';
import { createDatabase } from '@bus/server/db/database';
import { migrateDatabase } from '@bus/server/db/migrate';
import { createPool } from '@bus/server/db/pool';
import type pg from 'pg';
import { createDatabaseIfMissing } from './databases';
import { createFakeAnalytics, type FakeAnalytics } from './fakes/fake-analytics';
import { createFakeClock, type FakeClock } from './fakes/fake-clock';
import { createFakeMailer, type FakeMailer } from './fakes/fake-mailer';
import { createFakeNotifier, type FakeNotifier } from './fakes/fake-notifier';
import type { FakePaymentGateway } from './fakes/fake-payment-gateway';

const POOL_SIZE = 10;

/** The server's dependencies with a fake for every outside service. */
export interface DevEnvironment extends Dependencies {
  pool: pg.Pool;
  analytics: FakeAnalytics;
  clock: FakeClock;
  mailer: FakeMailer;
  paymentGateways: Map<string, FakePaymentGateway>;
  notifier: FakeNotifier;
}

/** Creates the database if it is missing, and migrates it. */
export async function createDevEnvironment(
  databaseUrl: string,
  logger: Dependencies['logger'],
): Promise<DevEnvironment> {
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  await migrateDatabase(pool, logger);
  const clock = createFakeClock();
  return {
    pool,
    db: createDatabase(pool),
    logger,
    analytics: createFakeAnalytics(),
    clock,
    mailer: createFakeMailer(),
    paymentGateways: new Map(),
    notifier: createFakeNotifier(),
    tripChangeBus: startTripChangeBus(databaseUrl, logger),
  };
}

export async function closeDevEnvironment(environment: DevEnvironment): Promise<void> {
  await environment.tripChangeBus.close();
  await environment.pool.end();
}

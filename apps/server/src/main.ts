import { createExpoNotifier } from './adapters/expo-notifier';
import { createMixpanelAnalytics } from './adapters/mixpanel-analytics';
import { createPaymentGateways } from './adapters/payment-gateways';
import { startTripChangeBus } from './adapters/postgres-trip-change-bus';
import { readSmtpConfig } from './adapters/smtp-config';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { buildApp } from './app';
import { runCommand, waitForShutdownSignal } from './commands/process';
import { readConfig } from './config';
import type { Dependencies } from './context';
import { createDatabase } from './db/database';
import { assertDatabaseMigrated } from './db/migrate';
import { createPool } from './db/pool';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';

await runCommand(async () => {
  const config = readConfig(process.env);
  const smtpConfig = readSmtpConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  await assertDatabaseMigrated(pool);
  const dependencies: Dependencies = {
    db: createDatabase(pool),
    logger,
    analytics: createMixpanelAnalytics(process.env, logger),
    clock: systemClock,
    mailer: smtpConfig && createSmtpMailer(smtpConfig),
    paymentGateways: createPaymentGateways(process.env, systemClock),
    notifier:
      config.PUSH_PROVIDER === 'expo'
        ? createExpoNotifier({ accessToken: config.EXPO_ACCESS_TOKEN }, logger)
        : null,
    tripChangeBus: startTripChangeBus(config.DATABASE_URL, logger),
  };

  const worker = startWorker(pool, dependencies);
  const app = buildApp(dependencies);
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: config.HOST, port: config.PORT });

  logger.info({ signal: await shutdownSignal }, 'Finishing open requests and jobs before exit');
  await app.close();
  await worker.stop();
  await dependencies.tripChangeBus.close();
  await pool.end();
});

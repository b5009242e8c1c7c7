import { readConfig } from '../config';
import { migrateDatabase } from '../db/migrate';
import { createPool } from '../db/pool';
import { createLogger } from '../logger';
import { runCommand } from './process';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);

  const migrationNames = await migrateDatabase(pool, logger);
  await pool.end();

  console.log(
    migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date',
  );
});

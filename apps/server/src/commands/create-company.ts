import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { parseSettings, readConfig } from '../config';
import { createDatabase } from '../db/database';
import { assertDatabaseMigrated } from '../db/migrate';
import { createPool } from '../db/pool';
import { createLogger } from '../logger';
import { createCompany, newCompanySchema } from '../modules/identity/create-company';
import { runCommand } from './process';

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      code: { type: 'string' },
      name: { type: 'string' },
      currency: { type: 'string' },
      timezone: { type: 'string' },
      'admin-username': { type: 'string' },
    },
  });
  const newCompany = parseSettings(newCompanySchema, {
    ...options,
    adminUsername: options['admin-username'],
    adminPassword: process.env.ADMIN_PASSWORD ?? randomBytes(12).toString('base64url'),
  });
  const config = readConfig(process.env);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, createLogger(config.LOG_LEVEL));

  await assertDatabaseMigrated(pool);
  await createCompany(createDatabase(pool), newCompany);
  await pool.end();

  console.log(`Created company ${newCompany.code} with admin ${newCompany.adminUsername}`);
  if (process.env.ADMIN_PASSWORD === undefined)
    console.log(`Password (shown once): ${newCompany.adminPassword}`);
});

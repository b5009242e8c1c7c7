import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../logger';
import { createDatabase } from './database';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

function createMigrator(pool: pg.Pool): Migrator {
  return new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: { getMigrations: readMigrations },
  });
}

export async function assertDatabaseMigrated(pool: pg.Pool): Promise<void> {
  const migrations = await createMigrator(pool).getMigrations();
  const pendingMigration = migrations.find((migration) => migration.executedAt === undefined);
  if (pendingMigration !== undefined) {
    throw new Error(`Migration ${pendingMigration.name} is not applied. Run "npm run db:migrate".`);
  }
}

/** Applies the pending migrations in file name order, in one transaction, and returns their names. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<string[]> {
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error instanceof Error) throw error;
  await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });
  return results.map((result) => result.migrationName);
}

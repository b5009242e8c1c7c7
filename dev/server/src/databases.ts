import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/bus_ticket_counter';
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns DATABASE_URL or its default, optionally for another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((cause: unknown) => {
    const { host } = new URL(connectionString);
    throw new Error(`Cannot connect to PostgreSQL at ${host} (start it, or set DATABASE_URL)`, { cause });
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function assertPostgresReachable(): Promise<void> {
  await queryMaintenanceDatabase('select 1');
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await queryMaintenanceDatabase(`create database ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

import {
  CamelCasePlugin,
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import { rethrowConnectError, rethrowQueryError } from './errors';
import type { Database, Schema } from './schema';

const MAX_PREPARED_STATEMENT_COUNT = 1000;
const MAX_PREPARED_PARAMETER_COUNT = 100;
const statementNameBySql = new Map<string, string>();

/** False for DDL, for bulk inserts, and for text searches, whose best plan depends on the text. */
function isPreparable({ sql, parameters }: CompiledQuery): boolean {
  return (
    parameters.length > 0 && parameters.length <= MAX_PREPARED_PARAMETER_COUNT && !sql.includes(' ilike ')
  );
}

/** Names a statement by its SQL text, so that each connection prepares it once. */
function getStatementName(query: CompiledQuery): string | undefined {
  const existingName = statementNameBySql.get(query.sql);
  if (existingName !== undefined) return existingName;
  if (!isPreparable(query) || statementNameBySql.size >= MAX_PREPARED_STATEMENT_COUNT) return undefined;

  const name = `statement_${statementNameBySql.size}`;
  statementNameBySql.set(query.sql, name);
  return name;
}

class PreparingConnection implements DatabaseConnection {
  constructor(readonly client: pg.PoolClient) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const config = { name: getStatementName(query), text: query.sql, values: [...query.parameters] };
    const result = await this.client.query<Row & pg.QueryResultRow>(config).catch(rethrowQueryError);
    return { rows: result.rows, numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('PreparingConnection does not support streamQuery');
  }
}

async function executeCommand(connection: DatabaseConnection, command: string): Promise<void> {
  await connection.executeQuery(CompiledQuery.raw(command));
}

function createDriver(pool: pg.Pool): Driver {
  return {
    init: () => Promise.resolve(),
    acquireConnection: async () => new PreparingConnection(await pool.connect().catch(rethrowConnectError)),
    releaseConnection: (connection: PreparingConnection) => Promise.resolve(connection.client.release()),
    beginTransaction: (connection, { isolationLevel = 'read committed' }) =>
      executeCommand(connection, `begin isolation level ${isolationLevel}`),
    commitTransaction: (connection) => executeCommand(connection, 'commit'),
    rollbackTransaction: (connection) => executeCommand(connection, 'rollback'),
    destroy: () => pool.end(),
  };
}

/** Kysely's own PostgreSQL driver cannot name statements, so this one replaces it. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Schema>({
    dialect: {
      createDriver: () => createDriver(pool),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
    plugins: [new CamelCasePlugin()],
  });
}

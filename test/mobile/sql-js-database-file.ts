import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** An in-memory SqlDatabaseFile on real SQLite. Its `database` outlives a restart of the app. */
export async function createSqlJsDatabaseFile(initialBytes) {
  const { Database } = await initSqlJs();
  const file = {
    database: initialBytes && new Database(initialBytes),

    async openDatabase() {
      file.database ??= new Database();
      const { database } = file;
      return {
        async selectRows(sql, parameters = []) {
          const rows = [];
          database.each(sql, parameters, (row) => rows.push(row));
          return rows;
        },
        async executeBatch(statements) {
          for (const [sql, parameters] of statements) database.run(sql, parameters);
        },
        close: () => database.close(),
      };
    },

    async deleteDatabase() {
      file.database = undefined;
    },
  };
  return file;
}

import type { OfflineCache, OfflineStore } from '../../services/offline-cache';
import type { SqlDatabase, SqlDatabaseFile } from './sql-database';
import { createSchema, createSqlOfflineStore, isUsableBy } from './sql-offline-store';

export function createSqlOfflineCache(file: SqlDatabaseFile): OfflineCache {
  let database: SqlDatabase | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Keeps the erasure at a sign-out from overlapping the opening at the next sign-in. */
  function runSerially<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function eraseStore(): Promise<void> {
    database?.close();
    database = null;
    await file.deleteDatabase();
  }

  async function openStore(ownerKey: string): Promise<OfflineStore> {
    database ??= await file.openDatabase();
    if (!(await isUsableBy(database, ownerKey))) {
      await eraseStore();
      database = await file.openDatabase();
      await createSchema(database, ownerKey);
    }
    return createSqlOfflineStore(database);
  }

  return {
    openStore: (ownerKey) => runSerially(() => openStore(ownerKey)),
    eraseStore: () => runSerially(eraseStore),
  };
}

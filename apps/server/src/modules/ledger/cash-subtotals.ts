import { sql } from 'kysely';
import { isLockTimeoutError } from '../../db/errors';
import type { Database } from '../../db/schema';

// New entries wait behind the lock request, so this limits how long a stalled transaction can delay sales.
const LOCK_TIMEOUT_MS = 200;

/** Entries commit out of id order. The lock waits for every open insert, so no lower id can appear later. */
function getLastSettledEntryId(database: Database): Promise<number> {
  return database.transaction().execute(async (db) => {
    await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(db);
    await sql`lock table ledger_entry in share mode`.execute(db);
    const { id } = await db
      .selectFrom('ledgerEntry')
      .select(sql<number>`coalesce(max(id), 0)`.as('id'))
      .executeTakeFirstOrThrow();
    return id;
  });
}

async function replaceSubtotals(database: Database, lastEntryId: number): Promise<void> {
  await database.transaction().execute(async (db) => {
    // Excludes a concurrent rebuild, but not a reader.
    await sql`lock table cash_subtotal in exclusive mode`.execute(db);
    await db.deleteFrom('cashSubtotal').execute();
    await sql`
      insert into cash_subtotal (user_id, type, amount_cents, last_entry_id)
      select user_id, type, sum(amount_cents), ${lastEntryId}::bigint
      from ledger_entry
      where method = 'cash' and id <= ${lastEntryId}
      group by user_id, type
    `.execute(db);
  });
}

/** Sums every user's cash entries again, so that a balance reads only the entries that come after this call. */
export async function rebuildCashSubtotals(db: Database): Promise<void> {
  try {
    await replaceSubtotals(db, await getLastSettledEntryId(db));
  } catch (error) {
    // The earlier subtotals stay correct, so the rebuild can wait for its next run.
    if (!isLockTimeoutError(error)) throw error;
  }
}

import type { Company } from '@bus/contract';
import type { Insertable } from 'kysely';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import type { LedgerEntryTable } from '../../db/tables/ledger';
import { getBusinessDate } from '../../values/business-time';

export type NewLedgerEntry = Omit<Insertable<LedgerEntryTable>, 'companyId' | 'businessDate' | 'createdAt'>;

const insertEntriesQuery = precompileQuery((db, ...rows: ParameterSet<Insertable<LedgerEntryTable>>[]) =>
  db.insertInto('ledgerEntry').values(rows),
);

/** Appends entries on the business date of `now`. Call it in the transaction that moves the money. */
export async function insertLedgerEntries(
  db: Database,
  company: Company,
  entries: NewLedgerEntry[],
  now: Date,
): Promise<void> {
  const businessDate = getBusinessDate(now, company.timezone);
  const rows = entries.map((entry) => ({ ...entry, companyId: company.id, businessDate, createdAt: now }));
  await insertEntriesQuery.execute(db, ...rows);
}

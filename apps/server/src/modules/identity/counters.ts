import type { Counter, CounterInput, Page, SearchPageQuery } from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

function selectCounters(db: Database, companyId: string) {
  return db
    .selectFrom('counter')
    .innerJoin('stop', 'stop.id', 'counter.stopId')
    .select(['counter.id', 'counter.name', 'counter.stopId', 'stop.name as stopName'])
    .where('counter.companyId', '=', companyId)
    .where('counter.archivedAt', 'is', null);
}

export function getCounter(db: Database, companyId: string, counterId: string): Promise<Counter> {
  return selectCounters(db, companyId)
    .where('counter.id', '=', counterId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Counter', counterId));
}

/** `filter.query` matches the name of the counter or of its stop. */
export function listCounters(
  db: Database,
  companyId: string,
  filter: SearchPageQuery,
): Promise<Page<Counter>> {
  const query = selectCounters(db, companyId).where((eb) =>
    eb.or([containsText('counter.name', filter.query), containsText('stop.name', filter.query)]),
  );
  return readPageByName(query, 'counter', filter);
}

export async function insertCounter(
  db: Database,
  companyId: string,
  { name, stopId }: CounterInput,
): Promise<string> {
  const counter = { id: createId(), companyId, name, stopId };
  await rejectDuplicate('name', db.insertInto('counter').values(counter).execute());
  return counter.id;
}

export async function updateCounter(
  db: Database,
  counterId: string,
  { name, stopId }: CounterInput,
): Promise<void> {
  const update = db.updateTable('counter').set({ name, stopId }).where('id', '=', counterId);
  await rejectDuplicate('name', update.execute());
}

export async function archiveCounter(db: Database, counterId: string, archivedAt: Date): Promise<void> {
  await db.updateTable('counter').set({ archivedAt }).where('id', '=', counterId).execute();
}

export async function assignCounter(db: Database, userId: string, counterId: string): Promise<void> {
  await db.updateTable('appUser').set({ counterId }).where('id', '=', userId).execute();
}

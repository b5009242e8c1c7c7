import type { Page, Stop, StopInput, StopListQuery } from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

function selectStops(db: Database, companyId: string) {
  return db
    .selectFrom('stop')
    .select(['id', 'name', 'isBoardingPoint', 'isDroppingPoint'])
    .where('companyId', '=', companyId)
    .where('archivedAt', 'is', null);
}

export function getStop(db: Database, companyId: string, stopId: string): Promise<Stop> {
  return selectStops(db, companyId)
    .where('id', '=', stopId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Stop', stopId));
}

export async function assertStopsExist(db: Database, companyId: string, stopIds: string[]): Promise<void> {
  const stops = await selectStops(db, companyId).where('id', 'in', stopIds).execute();
  const missingId = stopIds.find((stopId) => !stops.some((stop) => stop.id === stopId));
  if (missingId !== undefined) throw createNotFoundError('Stop', missingId);
}

export function listStops(db: Database, companyId: string, filter: StopListQuery): Promise<Page<Stop>> {
  let query = selectStops(db, companyId).where(containsText('name', filter.query));
  if (filter.pointType === 'boarding') query = query.where('isBoardingPoint', '=', true);
  if (filter.pointType === 'dropping') query = query.where('isDroppingPoint', '=', true);
  return readPageByName(query, 'stop', filter);
}

export async function insertStop(db: Database, companyId: string, input: StopInput): Promise<Stop> {
  const stop = { ...input, id: createId(), companyId };
  await rejectDuplicate('name', db.insertInto('stop').values(stop).execute());
  return stop;
}

export async function updateStop(db: Database, { id, ...fields }: Stop): Promise<void> {
  await rejectDuplicate('name', db.updateTable('stop').set(fields).where('id', '=', id).execute());
}

export async function archiveStop(db: Database, stopId: string, archivedAt: Date): Promise<void> {
  await db.updateTable('stop').set({ archivedAt }).where('id', '=', stopId).execute();
}

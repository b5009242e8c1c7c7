import {
  type CoachLayout,
  type CoachLayoutInput,
  listSeatNumbers,
  type Page,
  type SearchPageQuery,
} from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

/** Includes archived layouts, which past trips still use. */
export function selectCoachLayouts(db: Database, companyId: string) {
  return db
    .selectFrom('coachLayout')
    .select((eb) => [
      'id',
      'name',
      'rowCount',
      'columnCount',
      'cells',
      eb.fn<number>('cardinality', ['seatNumbers']).as('seatCount'),
    ])
    .where('companyId', '=', companyId);
}

export function getCoachLayout(db: Database, companyId: string, layoutId: string): Promise<CoachLayout> {
  return selectCoachLayouts(db, companyId)
    .where('archivedAt', 'is', null)
    .where('id', '=', layoutId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Coach layout', layoutId));
}

export function listCoachLayouts(
  db: Database,
  companyId: string,
  filter: SearchPageQuery,
): Promise<Page<CoachLayout>> {
  const query = selectCoachLayouts(db, companyId)
    .where('archivedAt', 'is', null)
    .where(containsText('name', filter.query));
  return readPageByName(query, 'coachLayout', filter);
}

export async function insertCoachLayout(
  db: Database,
  companyId: string,
  input: CoachLayoutInput,
): Promise<CoachLayout> {
  const seatNumbers = listSeatNumbers(input.cells);
  const layout = { ...input, id: createId(), companyId, cells: JSON.stringify(input.cells), seatNumbers };
  await rejectDuplicate('name', db.insertInto('coachLayout').values(layout).execute());
  return { ...input, id: layout.id, seatCount: seatNumbers.length };
}

export async function updateCoachLayout(
  db: Database,
  layoutId: string,
  { name, rowCount, columnCount, cells }: CoachLayoutInput,
): Promise<void> {
  const update = db
    .updateTable('coachLayout')
    .set({ name, rowCount, columnCount, cells: JSON.stringify(cells), seatNumbers: listSeatNumbers(cells) })
    .where('id', '=', layoutId);
  await rejectDuplicate('name', update.execute());
}

export async function archiveCoachLayout(db: Database, layoutId: string, archivedAt: Date): Promise<void> {
  await db.updateTable('coachLayout').set({ archivedAt }).where('id', '=', layoutId).execute();
}

import { type CoachLayout, type CoachLayoutInput, listSeatNumbers } from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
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

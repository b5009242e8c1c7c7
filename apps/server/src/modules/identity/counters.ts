import type { Counter, CounterInput } from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

export function getCounter(db: Database, companyId: string, counterId: string): Promise<Counter> {
  return db
    .selectFrom('counter')
    .innerJoin('stop', 'stop.id', 'counter.stopId')
    .select(['counter.id', 'counter.name', 'counter.stopId', 'stop.name as stopName'])
    .where('counter.companyId', '=', companyId)
    .where('counter.archivedAt', 'is', null)
    .where('counter.id', '=', counterId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Counter', counterId));
}

export async function insertCounter(db: Database, companyId: string, input: CounterInput): Promise<string> {
  const counter = { ...input, id: createId(), companyId };
  await rejectDuplicate('name', db.insertInto('counter').values(counter).execute());
  return counter.id;
}

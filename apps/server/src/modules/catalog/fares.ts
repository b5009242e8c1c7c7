import type { Fare, FareInput } from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';

export async function insertFare(db: Database, companyId: string, input: FareInput): Promise<Fare> {
  const fare = { ...input, id: createId(), companyId, layoutId: input.layoutId ?? null };
  await rejectDuplicate('toStopId', db.insertInto('fare').values(fare).execute());
  return fare;
}

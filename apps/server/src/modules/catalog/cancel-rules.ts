import type { CancelRule, CancelRuleInput } from '@bus/contract';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';

/** Returns the rules from the largest `minHoursBeforeDeparture` to the smallest. */
export function listCancelRules(db: Database, companyId: string): Promise<CancelRule[]> {
  return db
    .selectFrom('cancelRule')
    .select(['id', 'minHoursBeforeDeparture', 'feePercent'])
    .where('companyId', '=', companyId)
    .orderBy('minHoursBeforeDeparture', 'desc')
    .execute();
}

export async function insertCancelRule(
  db: Database,
  companyId: string,
  input: CancelRuleInput,
): Promise<CancelRule> {
  const rule = { ...input, id: createId(), companyId };
  await rejectDuplicate('minHoursBeforeDeparture', db.insertInto('cancelRule').values(rule).execute());
  return rule;
}

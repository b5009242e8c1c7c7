import {
  type CancelRule,
  type CancelRuleInput,
  cancelRuleSchema,
  type Page,
  type SearchPageQuery,
} from '@bus/contract';
import { sql } from 'kysely';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { createPage, decodeCursor } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

function selectCancelRules(db: Database, companyId: string) {
  return db
    .selectFrom('cancelRule')
    .select(['id', 'minHoursBeforeDeparture', 'feePercent'])
    .where('companyId', '=', companyId)
    .orderBy('minHoursBeforeDeparture', 'desc');
}

/** Returns the rules from the largest `minHoursBeforeDeparture` to the smallest. */
export function listCancelRules(db: Database, companyId: string): Promise<CancelRule[]> {
  return selectCancelRules(db, companyId).execute();
}

/** Reads one page of the rules whose hours or fee contain the digits in `query`. */
export async function searchCancelRules(
  db: Database,
  companyId: string,
  { query, cursor, limit }: SearchPageQuery,
): Promise<Page<CancelRule>> {
  const searchedText = sql`concat_ws(' ', min_hours_before_departure, trim_scale(fee_percent))`;
  let pageQuery = selectCancelRules(db, companyId)
    .where(sql`strpos(${searchedText}, ${query})`, '>', 0)
    .limit(limit + 1);
  if (cursor !== undefined) {
    const previousHours = decodeCursor(cursor, cancelRuleSchema.shape.minHoursBeforeDeparture);
    pageQuery = pageQuery.where('minHoursBeforeDeparture', '<', previousHours);
  }
  return createPage(await pageQuery.execute(), limit, (rule) => rule.minHoursBeforeDeparture);
}

export function getCancelRule(db: Database, companyId: string, ruleId: string): Promise<CancelRule> {
  return selectCancelRules(db, companyId)
    .where('id', '=', ruleId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Cancel rule', ruleId));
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

export function updateCancelRule(
  db: Database,
  companyId: string,
  ruleId: string,
  changes: Partial<CancelRuleInput>,
): Promise<CancelRule> {
  if (Object.keys(changes).length === 0) return getCancelRule(db, companyId, ruleId);
  const update = db
    .updateTable('cancelRule')
    .set(changes)
    .where('companyId', '=', companyId)
    .where('id', '=', ruleId)
    .returning(['id', 'minHoursBeforeDeparture', 'feePercent'])
    .executeTakeFirstOrThrow(() => createNotFoundError('Cancel rule', ruleId));
  return rejectDuplicate('minHoursBeforeDeparture', update);
}

export async function deleteCancelRule(db: Database, companyId: string, ruleId: string): Promise<void> {
  await db
    .deleteFrom('cancelRule')
    .where('companyId', '=', companyId)
    .where('id', '=', ruleId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Cancel rule', ruleId));
}

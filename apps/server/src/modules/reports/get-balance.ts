import type { Balance, BalanceSummary, Page, SearchPageQuery } from '@bus/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import { containsText, readPageByName } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';
import { requirePermission } from '../identity/actor';
import { BALANCE_TERM_AGGREGATES, selectBalance } from '../ledger/aggregates';

/** Selects the unconfirmed deposits of the outer query's `app_user` row. */
function selectPendingDeposits(db: Database) {
  return db
    .selectFrom('officeDeposit')
    .where('officeDeposit.userId', '=', sql.ref<string>('appUser.id'))
    .where('officeDeposit.confirmedAt', 'is', null);
}

function selectAccountHolders(db: Database, companyId: string) {
  const users = db
    .selectFrom('appUser')
    .select(['id', 'displayName as name', 'counterId', 'archivedAt'])
    .where('companyId', '=', companyId);
  const pendingSum = selectPendingDeposits(db).select(
    sql`sum(office_deposit.amount_cents)`.as('amountCents'),
  );
  return db
    .selectFrom(users.as('appUser'))
    .leftJoin('counter', 'counter.id', 'appUser.counterId')
    .select([
      'appUser.id',
      'appUser.name',
      'counter.name as counterName',
      sql<number>`coalesce(${pendingSum}, 0)`.as('pendingDepositsCents'),
    ]);
}

/** Uses one statement, so a deposit that is being confirmed counts as either pending or confirmed, never both. */
export async function getBalance({ db, actor }: ActorContext, userId = actor.user.id): Promise<Balance> {
  if (userId !== actor.user.id) requirePermission(actor, ['reports.viewAll', 'deposits.record']);
  const pendingDeposits = selectPendingDeposits(db)
    .select(['officeDeposit.id', 'amountCents', 'depositDate'])
    .orderBy('officeDeposit.id', 'desc');
  const balance = await selectAccountHolders(db, actor.company.id)
    .crossJoinLateral(selectBalance(db).select(BALANCE_TERM_AGGREGATES).as('balance'))
    .selectAll('balance')
    .select(jsonArrayFrom(pendingDeposits).as('pendingDeposits'))
    .where('appUser.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
  return { ...balance, cashInHandCents: balance.balanceCents - balance.pendingDepositsCents };
}

/** True for the outer query's `app_user` row, unless it is archived and its balance is 0. */
export function hasOpenAccount(db: Database): Expression<SqlBool> {
  return sql<SqlBool>`(app_user.archived_at is null or ${selectBalance(db)} <> 0)`;
}

/** Lists users by name. */
export function listBalances(
  { db, actor }: ActorContext,
  page: SearchPageQuery,
): Promise<Page<BalanceSummary>> {
  // PostgreSQL evaluates a subquery in the select list after the sort and limit, so it sums only this page.
  const balanceCents = sql<number>`${selectBalance(db)}`;
  const balances = selectAccountHolders(db, actor.company.id)
    .select(balanceCents.as('balanceCents'))
    .where(containsText('appUser.name', page.query))
    .where(hasOpenAccount(db));
  return readPageByName(balances, 'appUser', page);
}

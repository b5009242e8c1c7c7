import {
  type Actor,
  dateSchema,
  DEPOSIT_VIEW_PERMISSIONS,
  type Deposit,
  type DepositListQuery,
  idSchema,
  type Page,
} from '@bus/contract';
import { type InferResult, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { ActorContext, ActorTransactionContext } from '../../context';
import { createPage, decodeCursor } from '../../db/paging';
import type { Database } from '../../db/schema';
import type { OfficeDepositTable } from '../../db/tables/deposits';
import { AppError, createNotFoundError } from '../../errors';
import { formatTimestamp } from '../../values/business-time';
import { hasPermission, requirePermission } from '../identity/actor';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

function selectDeposits(db: Database, companyId: string) {
  return db
    .selectFrom('officeDeposit')
    .innerJoin('counter', 'counter.id', 'officeDeposit.counterId')
    .innerJoin('appUser', 'appUser.id', 'officeDeposit.userId')
    .innerJoin('appUser as recorder', 'recorder.id', 'officeDeposit.recordedByUserId')
    .leftJoin('appUser as confirmer', 'confirmer.id', 'officeDeposit.confirmedByUserId')
    .selectAll('officeDeposit')
    .select([
      'counter.name as counterName',
      'appUser.displayName as userName',
      'recorder.displayName as recorderName',
      'confirmer.displayName as confirmerName',
    ])
    .where('officeDeposit.companyId', '=', companyId);
}

type DepositRow = InferResult<ReturnType<typeof selectDeposits>>[number];

function listAllowedActions(row: DepositRow, actor: Actor): Deposit['allowedActions'] {
  if (row.confirmedAt !== null) return [];
  const actions: Deposit['allowedActions'] = [];
  if (hasPermission(actor, 'deposits.record')) actions.push('edit', 'delete');
  if (hasPermission(actor, 'deposits.confirm') && row.recordedByUserId !== actor.user.id)
    actions.push('confirm');
  return actions;
}

function convertToDeposit(row: DepositRow, actor: Actor): Deposit {
  const { timezone } = actor.company;
  return {
    ...row,
    status: row.confirmedAt === null ? 'recorded' : 'confirmed',
    recordedAt: formatTimestamp(row.recordedAt, timezone),
    confirmedAt: row.confirmedAt && formatTimestamp(row.confirmedAt, timezone),
    allowedActions: listAllowedActions(row, actor),
  };
}

/** The user whose cash it is needs no permission. */
export async function getDeposit({ db, actor }: ActorContext, depositId: string): Promise<Deposit> {
  const row = await selectDeposits(db, actor.company.id)
    .where('officeDeposit.id', '=', depositId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Deposit', depositId));
  if (row.userId !== actor.user.id) requirePermission(actor, DEPOSIT_VIEW_PERMISSIONS);
  return convertToDeposit(row, actor);
}

/** Lists deposits, latest `depositDate` first. */
export async function listDeposits(
  { db, actor }: ActorContext,
  { status, cursor, limit }: DepositListQuery,
): Promise<Page<Deposit>> {
  let query = selectDeposits(db, actor.company.id)
    .orderBy('officeDeposit.depositDate', 'desc')
    .orderBy('officeDeposit.id', 'desc')
    .limit(limit + 1);
  if (status !== undefined) query = query.where('confirmedAt', status === 'recorded' ? 'is' : 'is not', null);
  if (cursor !== undefined) {
    const [depositDate, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<SqlBool>`(deposit_date, office_deposit.id) < (${depositDate}, ${id})`);
  }
  const deposits = (await query.execute()).map((row) => convertToDeposit(row, actor));
  return createPage(deposits, limit, (deposit) => [deposit.depositDate, deposit.id]);
}

/** Locks the row, which serializes its edits, deletion and confirmation. Throws if it is already confirmed. */
export async function lockUnconfirmedDeposit(
  { db, actor }: ActorTransactionContext,
  depositId: string,
): Promise<OfficeDepositTable> {
  const deposit = await db
    .selectFrom('officeDeposit')
    .selectAll()
    .where('companyId', '=', actor.company.id)
    .where('id', '=', depositId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Deposit', depositId));
  if (deposit.confirmedAt !== null) {
    throw new AppError('DEPOSIT_ALREADY_CONFIRMED', `Deposit (${depositId}) is already confirmed`);
  }
  return deposit;
}

import type { Actor, Refund } from '@bus/contract';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { createId } from '../../db/ids';
import type { Database } from '../../db/schema';
import type { RefundTable } from '../../db/tables/payments';
import { createNotFoundError } from '../../errors';
import { formatTimestamp } from '../../values/business-time';
import { hasPermission } from '../identity/actor';
import { exceedsRefundLimit, listPayoutMethods } from './refund-rules';

export type RefundRecord = Selectable<RefundTable>;

export function insertRefund(
  db: Database,
  refund: Omit<Insertable<RefundTable>, 'id'>,
): Promise<RefundRecord> {
  return db
    .insertInto('refund')
    .values({ ...refund, id: createId() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateRefund(
  db: Database,
  refundId: string,
  changes: Updateable<RefundTable>,
): Promise<void> {
  await db.updateTable('refund').set(changes).where('id', '=', refundId).execute();
}

export function getRefundRecord(db: Database, companyId: string, refundId: string): Promise<RefundRecord> {
  return db
    .selectFrom('refund')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Refund', refundId));
}

/** Lists the refunds of the tickets' fares, which excludes overpayments. */
export function listFareRefunds(db: Database, ticketIds: string[]): Promise<RefundRecord[]> {
  return db
    .selectFrom('refund')
    .selectAll()
    .where('ticketId', 'in', ticketIds)
    .where('kind', '<>', 'overpayment')
    .orderBy('id')
    .execute();
}

/** A timestamp inside a JSON aggregate arrives as a string. */
type RefundRow = Omit<RefundRecord, 'paidAt' | 'createdAt'> & {
  paidAt: Date | string | null;
  createdAt: Date | string;
};

export function requiresApproval(refund: RefundRow, actor: Actor): boolean {
  return refund.approvedByUserId === null && exceedsRefundLimit(actor, refund.cumulativeCents);
}

export function convertToRefund(row: RefundRow, actor: Actor): Refund {
  const isDue = row.status === 'due';
  const isUnapproved = isDue && row.kind !== 'overpayment' && row.approvedByUserId === null;
  const isApprover = hasPermission(actor, 'refunds.approve');
  const canPay =
    isDue && (isApprover || hasPermission(actor, 'tickets.cancel')) && !requiresApproval(row, actor);
  return {
    ...row,
    isAwaitingApproval: isUnapproved && (row.isApprovalRequested || requiresApproval(row, actor)),
    canApprove: isUnapproved && isApprover,
    payoutMethods: canPay ? listPayoutMethods(actor, row.method) : [],
    paidAt: row.paidAt && formatTimestamp(row.paidAt, actor.company.timezone),
    createdAt: formatTimestamp(row.createdAt, actor.company.timezone),
  };
}

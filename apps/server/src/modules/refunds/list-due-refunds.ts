import { type DueRefund, type DueRefundQuery, idSchema, type Page } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import { createPage, decodeCursor } from '../../db/paging';
import { convertToRefund } from '../payments/refund-queries';

/** Lists the company's unpaid refunds, newest first. A passenger can collect one at any counter. */
export async function listDueRefunds(
  { db, actor }: ActorContext,
  { filter, cursor, limit }: DueRefundQuery,
): Promise<Page<DueRefund>> {
  let query = db
    .selectFrom('refund')
    .innerJoin('ticket', 'ticket.id', 'refund.ticketId')
    .selectAll('refund')
    .select((eb) => [
      'ticket.pnr',
      eb
        .selectFrom('passenger')
        .select('name')
        .whereRef('passenger.ticketId', '=', 'ticket.id')
        .orderBy(sql`passenger.seat_number = any(refund.seat_numbers)`, 'desc')
        .orderBy('passengerIndex')
        .limit(1)
        .as('passengerName'),
    ])
    .where('refund.companyId', '=', actor.company.id)
    .where('refund.status', '=', sql.lit('due'))
    .orderBy('refund.id', 'desc')
    .limit(limit + 1);
  if (filter === 'awaitingApproval') {
    query = query.where('isApprovalRequested', '=', true).where('approvedByUserId', 'is', null);
  }
  if (cursor !== undefined) query = query.where('refund.id', '<', decodeCursor(cursor, idSchema));

  const rows = await query.execute();
  const refunds = rows.map(({ pnr, passengerName, ...row }) => ({
    ...convertToRefund(row, actor),
    pnr,
    passengerName,
  }));
  return createPage(refunds, limit, (refund) => refund.id);
}

import { dateSchema, type Page, type Transaction, type TransactionQuery } from '@bus/contract';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { ActorContext } from '../../context';
import { createPage, decodeCursor } from '../../db/paging';
import type { Database } from '../../db/schema';
import { formatTimestamp } from '../../values/business-time';
import { PAYMENT_CHANNEL } from '../ledger/aggregates';
import { type ReportScope, resolveReportScope, selectReportEntries } from './report-scope';

const sortKeySchema = z.tuple([dateSchema, z.int()]);

/** Orders by date first, so that the date indexes supply the order and only one day's entries are sorted. */
function selectEntryPage(db: Database, scope: ReportScope, query: TransactionQuery) {
  let entries = selectReportEntries(db, scope, query)
    .selectAll('ledgerEntry')
    .select(PAYMENT_CHANNEL.as('channel'))
    .orderBy('businessDate', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);

  if (query.type !== undefined) entries = entries.where('type', '=', query.type);
  else if (query.coachNumber !== undefined) entries = entries.where('type', '<>', 'commission');
  else entries = entries.where('type', 'not in', ['commission', 'transfer']);

  if (query.cursor !== undefined) {
    const [businessDate, id] = decodeCursor(query.cursor, sortKeySchema);
    entries = entries.where(sql<SqlBool>`(business_date, id) < (${businessDate}, ${id})`);
  }
  return entries;
}

/** Lists ledger entries, newest first. */
export async function listTransactions(
  context: ActorContext,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  const { db, actor } = context;
  const scope = await resolveReportScope(context, query.agentId);
  const rows = await db
    .selectFrom(selectEntryPage(db, scope, query).as('entry'))
    .innerJoin('appUser', 'appUser.id', 'entry.userId')
    .leftJoin('counter', 'counter.id', 'entry.counterId')
    .leftJoin('ticket', 'ticket.id', 'entry.ticketId')
    .leftJoin('trip', 'trip.id', 'entry.tripId')
    .select([
      'entry.id',
      'entry.type',
      'entry.amountCents',
      'entry.channel',
      'entry.reference',
      'entry.ticketId',
      'entry.depositId',
      'entry.businessDate',
      'entry.createdAt',
      'ticket.pnr',
      'trip.coachNumber',
      'appUser.displayName as userName',
      'counter.name as counterName',
    ])
    .orderBy('entry.businessDate', 'desc')
    .orderBy('entry.id', 'desc')
    .execute();

  const { items, nextCursor } = createPage(rows, query.limit, (row) => [row.businessDate, row.id]);
  return {
    items: items.map((row) => ({
      ...row,
      id: String(row.id),
      createdAt: formatTimestamp(row.createdAt, actor.company.timezone),
    })),
    nextCursor,
  };
}

import {
  idSchema,
  type Page,
  parsePassengerQuery,
  parsePnr,
  type TicketSearchQuery,
  type TicketSummary,
} from '@bus/contract';
import { type Expression, type InferResult, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import { containsText, createPage, decodeCursor } from '../../db/paging';
import { type Parameter, type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { formatTimestamp } from '../../values/business-time';
import { selectTicketRecords } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

function selectTicketSummaries(db: Database, companyId: Parameter<string>) {
  return selectTicketRecords(db, companyId)
    .innerJoin('stop as boardingStop', 'boardingStop.id', 'ticket.boardingStopId')
    .innerJoin('stop as droppingStop', 'droppingStop.id', 'ticket.droppingStopId')
    .select((eb) => [
      'boardingStop.name as boardingStopName',
      'droppingStop.name as droppingStopName',
      jsonArrayFrom(
        eb
          .selectFrom('passenger')
          .select(['passenger.name', 'phone'])
          .whereRef('passenger.ticketId', '=', 'ticket.id')
          .orderBy('passengerIndex'),
      ).as('passengers'),
    ]);
}

type SummaryRow = InferResult<ReturnType<typeof selectTicketSummaries>>[number];

const summaryByPnrQuery = precompileQuery(
  (db, { companyId, pnr }: ParameterSet<{ companyId: string; pnr: string }>) =>
    selectTicketSummaries(db, companyId).where('ticket.pnr', '=', pnr),
);

const summariesByIdQuery = precompileQuery(
  (db, { companyId, ticketIds }: ParameterSet<{ companyId: string; ticketIds: string[] }>) =>
    selectTicketSummaries(db, companyId)
      .where('ticket.id', '=', sql<string>`any(${ticketIds}::uuid[])`)
      .orderBy('ticket.id', 'desc'),
);

/** Lists only the ids of one page, so that the joins of a summary run for those tickets alone. */
async function listPageIds(
  { db, actor }: ActorContext,
  search: TicketSearchQuery,
  passengerCondition: Expression<SqlBool> | null,
): Promise<string[]> {
  let query = db.selectFrom('ticket').select('id').where('companyId', '=', actor.company.id);
  let passengers = db.selectFrom('passenger').select('ticketId').where('companyId', '=', actor.company.id);

  if (passengerCondition === null) {
    // A literal, so that a prepared statement can use the partial index ticket_counter_index.
    query = query.where('status', '<>', sql.lit('held'));
    if (actor.counter !== null) query = query.where('counterId', '=', actor.counter.id);
  } else {
    passengers = passengers.where(passengerCondition);
  }
  if (search.fromDate !== undefined) query = query.where('journeyDate', '>=', search.fromDate);
  if (search.toDate !== undefined) query = query.where('journeyDate', '<=', search.toDate);
  if (search.cursor !== undefined) query = query.where('id', '<', decodeCursor(search.cursor, idSchema));
  const tickets = await query
    .where('id', 'in', passengers)
    .orderBy('id', 'desc')
    .limit(search.limit + 1)
    .execute();
  return tickets.map((ticket) => ticket.id);
}

async function listMatchingIds(context: ActorContext, search: TicketSearchQuery): Promise<string[]> {
  if (search.query === '') return listPageIds(context, search, null);

  const { field, text } = parsePassengerQuery(search.query);
  if (field === 'phone') {
    const ticketIds = await listPageIds(context, search, sql<SqlBool>`passenger.phone_suffix = ${text}`);
    // Without a match, the digits may be a part of a phone number.
    if (ticketIds.length > 0) return ticketIds;
  }
  return listPageIds(context, search, containsText(`passenger.${field}`, text));
}

async function listMatchingRows(context: ActorContext, search: TicketSearchQuery): Promise<SummaryRow[]> {
  const companyId = context.actor.company.id;
  const pnr = parsePnr(search.query);
  if (pnr !== null) {
    const rows = await summaryByPnrQuery.execute(context.db, { companyId, pnr });
    // Without a match, the text may be a name that consists of PNR characters.
    if (rows.length > 0) return rows;
  }
  return summariesByIdQuery.execute(context.db, {
    companyId,
    ticketIds: await listMatchingIds(context, search),
  });
}

/** Lists the newest tickets first. An empty query lists the tickets of the user's counter. */
export async function searchTickets(
  context: ActorContext,
  search: TicketSearchQuery,
): Promise<Page<TicketSummary>> {
  const rows = await listMatchingRows(context, search);
  const now = context.clock.now();
  const summaries = rows.map((row) => ({
    ...row,
    status: getEffectiveStatus(row, now),
    tripStatus: getTicketTripStatus(row, now),
    departAt: formatTimestamp(row.expectedAt, context.actor.company.timezone),
  }));
  return createPage(summaries, search.limit, (summary) => summary.id);
}

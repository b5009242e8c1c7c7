import {
  idSchema,
  type Page,
  parsePassengerQuery,
  parsePnr,
  type TicketSearchQuery,
  type TicketSummary,
} from '@bus/contract';
import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../context';
import { containsText, createPage, decodeCursor } from '../../db/paging';
import { formatTimestamp } from '../../values/business-time';
import { selectTicketRecords } from './queries';
import { getEffectiveStatus, getTicketTripStatus } from './status';

function selectTicketSummaries({ db, actor }: ActorContext) {
  return selectTicketRecords(db, actor.company.id)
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

/** Selects only the ids of one page, so that the joins of a summary run for those tickets alone. */
function selectPageIds({ db, actor }: ActorContext, search: TicketSearchQuery) {
  let query = db.selectFrom('ticket').select('id').where('companyId', '=', actor.company.id);
  let passengers = db.selectFrom('passenger').select('ticketId').where('companyId', '=', actor.company.id);

  if (search.query === '') {
    // A literal, so that a prepared statement can use the partial index ticket_counter_index.
    query = query.where('status', '<>', sql.lit('held'));
    if (actor.counter !== null) query = query.where('counterId', '=', actor.counter.id);
  } else {
    const { field, text } = parsePassengerQuery(search.query);
    passengers = passengers.where(containsText(`passenger.${field}`, text));
  }
  if (search.fromDate !== undefined) query = query.where('journeyDate', '>=', search.fromDate);
  if (search.toDate !== undefined) query = query.where('journeyDate', '<=', search.toDate);
  if (search.cursor !== undefined) query = query.where('id', '<', decodeCursor(search.cursor, idSchema));
  return query
    .where('id', 'in', passengers)
    .orderBy('id', 'desc')
    .limit(search.limit + 1);
}

async function listMatchingRows(context: ActorContext, search: TicketSearchQuery): Promise<SummaryRow[]> {
  const pnr = parsePnr(search.query);
  if (pnr !== null) {
    const rows = await selectTicketSummaries(context).where('ticket.pnr', '=', pnr).execute();
    // Without a match, the text may be a name that consists of PNR characters.
    if (rows.length > 0) return rows;
  }
  return selectTicketSummaries(context)
    .where('ticket.id', 'in', selectPageIds(context, search))
    .orderBy('ticket.id', 'desc')
    .execute();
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

import { addDays, type TicketVersion } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import { getBusinessDate } from '../../values/business-time';
import { selectTicketRecords } from '../tickets/queries';

const MAX_TICKET_COUNT = 2000;
const RECENT_DAY_COUNT = 7;

/** Lists the recent and upcoming tickets of the actor's counter. Over the limit, it keeps the journeys nearest to today. */
export async function listTicketVersions({ db, actor, clock }: ActorContext): Promise<TicketVersion[]> {
  if (actor.counter === null) return [];
  const now = clock.now();
  const today = getBusinessDate(now, actor.company.timezone);

  const ticketIds = db
    .selectFrom('ticket')
    .select('id')
    .where('companyId', '=', actor.company.id)
    .where('counterId', '=', actor.counter.id)
    .where('journeyDate', '>=', addDays(today, -RECENT_DAY_COUNT))
    // A literal, so that a prepared statement can use the partial index ticket_counter_journey_index.
    .where('status', '<>', sql.lit('held'))
    // A released hold is a cancelled ticket without passengers.
    .where((eb) =>
      eb.exists(eb.selectFrom('passenger').select('ticketId').whereRef('ticketId', '=', 'ticket.id')),
    )
    .orderBy(sql`abs(journey_date - ${today}::date)`)
    .orderBy('id', 'desc')
    .limit(MAX_TICKET_COUNT);

  // Every change to a ticket adds a history event. The other values cover changes to its trip.
  const version = sql<string>`left(md5(row(
    (select count(*) from ticket_event where ticket_event.ticket_id = ticket.id), ticket.seat_numbers,
    trip.coach_number, trip.layout_id, trip.cancelled_at, dropping.expected_at,
    boarding.expected_at, boarding.expected_at <= ${now}, boarding.boarding_started_at, boarding.departed_at
  )::text), 8)`;

  return selectTicketRecords(db, actor.company.id)
    .clearSelect()
    .select(['ticket.id', version.as('version')])
    .where('ticket.id', 'in', ticketIds)
    .execute();
}

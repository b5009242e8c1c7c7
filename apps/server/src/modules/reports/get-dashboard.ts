import { type ActiveHold, addDays, type Dashboard, type DashboardQuery } from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import { formatTimestamp, getBusinessDate } from '../../values/business-time';
import { requirePermission } from '../identity/actor';
import { SALES_AGGREGATES } from '../ledger/aggregates';
import { selectTicketRecords } from '../tickets/queries';
import { listUpcomingDepartures } from '../trips/list-upcoming-departures';

const TREND_DAY_COUNT = 7;

function selectEntries({ db, actor }: ActorContext, scope: DashboardQuery['scope']) {
  const entries = db.selectFrom('ledgerEntry').where('companyId', '=', actor.company.id);
  return scope === 'own' ? entries.where('userId', '=', actor.user.id) : entries;
}

/** Returns a row for each date of the trend, oldest first. */
async function listDailySales(
  context: ActorContext,
  scope: DashboardQuery['scope'],
  today: string,
): Promise<Dashboard['dailySales']> {
  const fromDate = addDays(today, 1 - TREND_DAY_COUNT);
  const days = await selectEntries(context, scope)
    .select((eb) => ['businessDate as date', eb.fn.sum<number>('amountCents').as('grossSalesCents')])
    // A literal, so that a prepared statement can use the partial index ledger_entry_sale_index.
    .where('type', '=', sql.lit('sale'))
    .where('businessDate', '>=', fromDate)
    .where('businessDate', '<=', today)
    .groupBy('businessDate')
    .execute();
  return Array.from({ length: TREND_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(fromDate, dayIndex);
    return days.find((day) => day.date === date) ?? { date, grossSalesCents: 0 };
  });
}

async function listActiveHolds(
  { db, actor, clock }: ActorContext,
  scope: DashboardQuery['scope'],
): Promise<(ActiveHold & { agentId: string })[]> {
  const tickets = await selectTicketRecords(db, actor.company.id)
    .innerJoin('stop', 'stop.id', 'ticket.droppingStopId')
    .select('stop.name as droppingStopName')
    .$if(scope === 'own', (query) => query.where('ticket.agentId', '=', actor.user.id))
    .where('ticket.status', '=', 'held')
    .where('ticket.expiresAt', '>', clock.now())
    .orderBy('ticket.expiresAt')
    .$narrowType<{ expiresAt: Date }>()
    .execute();
  return tickets.map((ticket) => ({
    ticketId: ticket.id,
    agentId: ticket.agentId,
    seatNumbers: ticket.seatNumbers,
    droppingStopName: ticket.droppingStopName,
    departAt: formatTimestamp(ticket.expectedAt, actor.company.timezone),
    expiresAt: formatTimestamp(ticket.expiresAt, actor.company.timezone),
  }));
}

export async function getDashboard(context: ActorContext, { scope }: DashboardQuery): Promise<Dashboard> {
  const { actor, clock } = context;
  if (scope === 'company') requirePermission(actor, 'reports.viewAll');
  const today = getBusinessDate(clock.now(), actor.company.timezone);

  const [todaySales, dailySales, holds, upcomingDepartures] = await Promise.all([
    selectEntries(context, scope)
      .select(SALES_AGGREGATES)
      .where('businessDate', '=', today)
      .executeTakeFirstOrThrow(),
    listDailySales(context, scope, today),
    listActiveHolds(context, scope),
    listUpcomingDepartures(context),
  ]);

  return {
    ...todaySales,
    date: today,
    dailySales,
    heldSeatCount: holds.flatMap((hold) => hold.seatNumbers).length,
    activeHolds: holds.filter((hold) => hold.agentId === actor.user.id),
    upcomingDepartures,
  };
}

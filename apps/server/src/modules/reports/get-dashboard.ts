import { type ActiveHold, addDays, type Dashboard, type DashboardQuery } from '@bus/contract';
import type { ActorContext } from '../../context';
import { formatTimestamp, getBusinessDate } from '../../values/business-time';
import { requirePermission } from '../identity/actor';
import { SALES_AGGREGATES } from '../ledger/aggregates';
import { selectTicketRecords } from '../tickets/queries';
import { listUpcomingDepartures } from '../trips/list-upcoming-departures';

const TREND_DAY_COUNT = 7;
const ZERO_SALES = {
  soldTicketCount: 0,
  grossSalesCents: 0,
  refundsCents: 0,
  netCashCents: 0,
  commissionCents: 0,
};

type DailySales = typeof ZERO_SALES & { date: string };

function listDailySales(
  { db, actor }: ActorContext,
  scope: DashboardQuery['scope'],
  today: string,
): Promise<DailySales[]> {
  return db
    .selectFrom('ledgerEntry')
    .select(['businessDate as date', ...SALES_AGGREGATES])
    .where('companyId', '=', actor.company.id)
    .$if(scope === 'own', (query) => query.where('userId', '=', actor.user.id))
    .where('businessDate', '>', addDays(today, -TREND_DAY_COUNT))
    .where('businessDate', '<=', today)
    .groupBy('businessDate')
    .execute();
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

  const [dailySales, holds, upcomingDepartures] = await Promise.all([
    listDailySales(context, scope, today),
    listActiveHolds(context, scope),
    listUpcomingDepartures(context),
  ]);

  const getSales = (date: string): DailySales =>
    dailySales.find((day) => day.date === date) ?? { ...ZERO_SALES, date };
  const trendDates = Array.from({ length: TREND_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - TREND_DAY_COUNT),
  );
  return {
    ...getSales(today),
    dailySales: trendDates.map(getSales),
    heldSeatCount: holds.flatMap((hold) => hold.seatNumbers).length,
    activeHolds: holds.filter((hold) => hold.agentId === actor.user.id),
    upcomingDepartures,
  };
}

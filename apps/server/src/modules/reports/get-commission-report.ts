import {
  addDays,
  type CommissionPeriod,
  type CommissionQuery,
  type CommissionReport,
  type DateRange,
  getMonthStart,
} from '@bus/contract';
import { sql } from 'kysely';
import type { ActorContext } from '../../context';
import { getBusinessDate } from '../../values/business-time';
import { resolveReportScope, selectReportEntries } from './report-scope';

const ROW_COUNT_BY_PERIOD = { day: 7, week: 5, month: 6 };

/** A week starts on Monday. */
function getPeriodStart(period: CommissionPeriod, date: string): string {
  if (period === 'day') return date;
  if (period === 'month') return getMonthStart(date);
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

function listRecentRanges(period: CommissionPeriod, today: string): DateRange[] {
  const ranges: DateRange[] = [];
  let toDate = today;
  while (ranges.length < ROW_COUNT_BY_PERIOD[period]) {
    const fromDate = getPeriodStart(period, toDate);
    ranges.unshift({ fromDate, toDate });
    toDate = addDays(fromDate, -1);
  }
  return ranges;
}

export async function getCommissionReport(
  context: ActorContext,
  { period, userId }: CommissionQuery,
): Promise<CommissionReport> {
  const { db, actor, clock } = context;
  const scope = await resolveReportScope(context, userId ?? actor.user.id);
  const today = getBusinessDate(clock.now(), actor.company.timezone);
  const ranges = listRecentRanges(period, today);

  const days = await selectReportEntries(db, scope, { fromDate: ranges[0]?.fromDate, toDate: today })
    .select((eb) => ['businessDate', eb.fn.sum<number>('amountCents').as('commissionCents')])
    // A literal, so that a prepared statement can use the partial index ledger_entry_user_commission_index.
    .where('type', '=', sql.lit('commission'))
    .groupBy('businessDate')
    .execute();

  const sumCommission = ({ fromDate, toDate }: DateRange): number =>
    days
      .filter((day) => day.businessDate >= fromDate && day.businessDate <= toDate)
      .reduce((sum, day) => sum + day.commissionCents, 0);
  return { rows: ranges.map((range) => ({ ...range, commissionCents: sumCommission(range) })) };
}

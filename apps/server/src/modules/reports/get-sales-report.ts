import {
  addDays,
  countRangeDays,
  NO_COUNTER_KEY,
  type ReportFilter,
  type SalesReport,
  type SalesReportQuery,
} from '@bus/contract';
import type { ActorContext } from '../../context';
import type { Database } from '../../db/schema';
import { REPORT_AGGREGATES, sumFigures, ZERO_FIGURES } from '../ledger/aggregates';
import { groupByCoach } from './group-by-coach';
import { type ReportScope, resolveReportScope, selectReportEntries } from './report-scope';

type ReportTable = Pick<SalesReport, 'rows' | 'totals'>;

/** Returns a row for every date of the range, oldest first. */
async function groupByDate(db: Database, scope: ReportScope, filter: ReportFilter): Promise<ReportTable> {
  const groups = await selectReportEntries(db, scope, filter)
    .select(['businessDate', ...REPORT_AGGREGATES])
    .groupBy('businessDate')
    .execute();
  const rows = Array.from({ length: countRangeDays(filter) }, (_, dayIndex) => {
    const date = addDays(filter.fromDate, dayIndex);
    return {
      ...(groups.find((group) => group.businessDate === date) ?? ZERO_FIGURES),
      key: date,
      name: date,
    };
  });
  return { rows, totals: sumFigures(rows) };
}

/** Returns a row for every counter that has entries, highest net sales first. */
async function groupByCounter(db: Database, scope: ReportScope, filter: ReportFilter): Promise<ReportTable> {
  const figures = selectReportEntries(db, scope, filter)
    .select(['counterId', ...REPORT_AGGREGATES])
    .groupBy('counterId');
  const groups = await db
    .selectFrom(figures.as('figures'))
    .leftJoin('counter', 'counter.id', 'figures.counterId')
    .selectAll('figures')
    .select('counter.name')
    .orderBy('figures.netSalesCents', 'desc')
    .orderBy('counter.name')
    .execute();
  const rows = groups.map(({ counterId, ...group }) => ({ ...group, key: counterId ?? NO_COUNTER_KEY }));
  return { rows, totals: sumFigures(rows) };
}

const GROUPING_FUNCTIONS = { date: groupByDate, coach: groupByCoach, counter: groupByCounter };

export async function getSalesReport(context: ActorContext, query: SalesReportQuery): Promise<SalesReport> {
  const { groupBy, fromDate, toDate } = query;
  const scope = await resolveReportScope(context, query.agentId);
  const table = await GROUPING_FUNCTIONS[groupBy](context.db, scope, query);
  return { ...table, groupBy, fromDate, toDate, agentName: scope.agent?.displayName ?? null };
}

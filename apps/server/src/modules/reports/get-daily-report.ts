import { type DailyReport, paymentChannelSchema, type ReportFilter } from '@bus/contract';
import type { ActorContext } from '../../context';
import { PAYMENT_CHANNEL, REPORT_AGGREGATES, sumFigures, ZERO_FIGURES } from '../ledger/aggregates';
import { resolveReportScope, selectReportEntries } from './report-scope';

/** Splits the figures by payment channel. Entries without a channel, such as commission, count only in `totals`. */
export async function getDailyReport(context: ActorContext, filter: ReportFilter): Promise<DailyReport> {
  const scope = await resolveReportScope(context, filter.agentId);
  const groups = await selectReportEntries(context.db, scope, filter)
    .select([PAYMENT_CHANNEL.as('channel'), ...REPORT_AGGREGATES])
    .groupBy('channel')
    .execute();

  return {
    fromDate: filter.fromDate,
    toDate: filter.toDate,
    agentName: scope.agent?.displayName ?? null,
    rows: paymentChannelSchema.options.map((channel) => ({
      ...(groups.find((group) => group.channel === channel) ?? ZERO_FIGURES),
      channel,
    })),
    totals: sumFigures(groups),
  };
}

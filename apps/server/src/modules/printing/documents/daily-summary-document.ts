import type { DailyReport } from '@bus/contract';
import { formatDateWithYear } from '../../../i18n/format';
import { type Block, createBanner, createCenteredText, createValueRow, DIVIDER } from '../rendering/blocks';
import { buildPrintDetails, type DocumentContext } from './document-context';

function buildChannelRows(
  { t, formatMoney }: DocumentContext,
  report: DailyReport,
  figure: 'grossSalesCents' | 'refundsCents',
): Block[] {
  return report.rows
    .filter((row) => row[figure] !== 0)
    .map((row) =>
      createValueRow(t(`printing.dailySummary.channels.${row.channel}`), formatMoney(row[figure])),
    );
}

export function buildDailySummaryDocument(context: DocumentContext, report: DailyReport): Block[] {
  const { t, actor, formatMoney } = context;
  const { totals } = report;
  const overpaymentRow = createValueRow(
    t('printing.dailySummary.overpayments'),
    formatMoney(totals.overpaymentsCents),
  );
  return [
    createCenteredText(actor.company.name, 'title'),
    createBanner(t('printing.dailySummary.title')),
    createCenteredText(formatDateWithYear(t, report.fromDate), 'title'),
    createCenteredText(report.agentName ?? t('printing.dailySummary.allStaff'), 'body'),
    DIVIDER,
    createValueRow(t('printing.dailySummary.ticketsSold'), String(totals.soldTicketCount), 'strong'),
    createValueRow(t('printing.dailySummary.grossSales'), formatMoney(totals.grossSalesCents), 'strong'),
    ...buildChannelRows(context, report, 'grossSalesCents'),
    DIVIDER,
    createValueRow(t('printing.dailySummary.refunds'), formatMoney(totals.refundsCents), 'strong'),
    ...buildChannelRows(context, report, 'refundsCents'),
    DIVIDER,
    createValueRow(t('printing.dailySummary.netSales'), formatMoney(totals.netSalesCents), 'title'),
    createValueRow(t('printing.dailySummary.netCash'), formatMoney(totals.netCashCents), 'title'),
    createValueRow(t('printing.dailySummary.commission'), formatMoney(totals.commissionCents)),
    createValueRow(t('printing.dailySummary.costs'), formatMoney(totals.costsCents)),
    ...(totals.overpaymentsCents === 0 ? [] : [overpaymentRow]),
    DIVIDER,
    ...buildPrintDetails(context),
  ];
}

import type { Company, DailyReport, ReportKind, SalesReport, SalesReportFigures } from '@bus/contract';
import type { Cell, FileContent, Row, Sheet } from 'write-excel-file/node';
import { formatDateWithYear } from '../../i18n/format';
import type { Translator } from '../../i18n/translator';
import { createDateCell, createHeadingCell, MONEY_FORMAT } from './export-cells';

type FigureName = keyof SalesReportFigures;

const SALES_FIGURE_NAMES: FigureName[] = [
  'soldTicketCount',
  'grossSalesCents',
  'refundsCents',
  'netSalesCents',
];

const FIGURE_NAMES_BY_KIND: Record<ReportKind, FigureName[]> = {
  daily: [...SALES_FIGURE_NAMES, 'overpaymentsCents'],
  date: [...SALES_FIGURE_NAMES, 'netCashCents', 'commissionCents', 'costsCents'],
  counter: [...SALES_FIGURE_NAMES, 'netCashCents', 'commissionCents', 'costsCents'],
  coach: ['tripCount', 'loadFactor', ...SALES_FIGURE_NAMES, 'transfersCents', 'costsCents', 'marginCents'],
};

/** Commission and office-paid costs have no payment channel, so they follow the daily table. */
const DAILY_FOOTER_FIGURE_NAMES: FigureName[] = ['commissionCents', 'costsCents'];

function createFigureCell(figures: SalesReportFigures, name: FigureName, fontWeight?: 'bold'): Cell {
  const value = figures[name];
  if (value === undefined || value === null) return null;
  if (name === 'loadFactor') return { value, fontWeight, format: '0.0%' };
  if (name === 'tripCount' || name === 'soldTicketCount') return { value, fontWeight };
  return { value: value / 100, fontWeight, format: MONEY_FORMAT };
}

function listLabelledRows(
  t: Translator,
  report: DailyReport | SalesReport,
): (SalesReportFigures & { label: Cell })[] {
  if (!('groupBy' in report)) {
    return report.rows.map((row) => ({ ...row, label: t(`reports.channels.${row.channel}`) }));
  }
  if (report.groupBy === 'date')
    return report.rows.map((row) => ({ ...row, label: createDateCell(row.key) }));
  return report.rows.map((row) => ({ ...row, label: row.name ?? t('reports.noCounter') }));
}

export function buildSummarySheet(
  t: Translator,
  company: Company,
  report: DailyReport | SalesReport,
): Sheet<FileContent> {
  const kind = 'groupBy' in report ? report.groupBy : 'daily';
  const figureNames = FIGURE_NAMES_BY_KIND[kind];
  const fromDate = formatDateWithYear(t, report.fromDate);
  const toDate = formatDateWithYear(t, report.toDate);

  const data: Row[] = [
    [createHeadingCell(t(`reports.titles.${kind}`))],
    [company.name],
    [t('reports.range', { fromDate, toDate })],
    [report.agentName ?? t('reports.allAgents')],
    [t('reports.currency', { currency: company.currency })],
    [],
    [
      createHeadingCell(t(`reports.rowHeadings.${kind}`)),
      ...figureNames.map((name) => createHeadingCell(t(`reports.figures.${name}`), 'right')),
    ],
    ...listLabelledRows(t, report).map((row) => [
      row.label,
      ...figureNames.map((name) => createFigureCell(row, name)),
    ]),
    [
      createHeadingCell(t('reports.total')),
      ...figureNames.map((name) => createFigureCell(report.totals, name, 'bold')),
    ],
  ];
  if (kind === 'daily') {
    data.push([]);
    for (const name of DAILY_FOOTER_FIGURE_NAMES) {
      data.push([t(`reports.figures.${name}`), createFigureCell(report.totals, name)]);
    }
  }
  return {
    sheet: t(`reports.titles.${kind}`),
    columns: [{ width: 32 }, ...figureNames.map(() => ({ width: 17 }))],
    data,
  };
}

import type { ReportFilter, ReportGrouping, SalesReport, SalesReportRow } from '@bus/contract';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, getDayOfMonth } from '../../i18n/format';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { BarChart } from './bar-chart';
import { EmptyReportState } from './empty-report-state';
import { openReportDetail } from './open-report-detail';
import { RankingChart } from './ranking-chart';
import { hasSalesOrRefunds } from './report-figures';
import {
  COACH_COLUMNS,
  SALES_COLUMNS,
  TableHeading,
  TableRow,
  TableTotal,
  useTableColumns,
} from './report-table';
import { useGetSalesReportQuery } from './reports-api';
import { SummaryCard } from './summary-card';

const SALES_FIGURE_NAMES = ['netSalesCents', 'grossSalesCents', 'netCashCents', 'commissionCents'] as const;
const COACH_FIGURE_NAMES = ['marginCents', 'netSalesCents', 'costsCents', 'loadFactor'] as const;

function formatRowName(t: TFunction, groupBy: ReportGrouping, row: SalesReportRow): string {
  if (groupBy === 'date') return formatDate(row.key);
  if (groupBy === 'coach') return t('reports.coach', { coachNumber: row.key });
  return row.name ?? t('reports.noCounter');
}

function getRowFilter(groupBy: ReportGrouping, { key }: SalesReportRow): Partial<ReportFilter> {
  if (groupBy === 'date') return { fromDate: key, toDate: key };
  return groupBy === 'coach' ? { coachNumber: key } : { counterId: key };
}

/** A date table starts with the latest date, and is left out when all its figures are 0. */
function listTableRows({ groupBy, rows, totals }: SalesReport): SalesReportRow[] {
  if (groupBy !== 'date') return rows;
  return hasSalesOrRefunds(totals) || totals.costsCents !== 0 ? [...rows].reverse() : [];
}

function SalesChart({ report: { groupBy, rows, toDate } }: { report: SalesReport }): ReactNode {
  const { t } = useTranslation();
  const label = t(`reports.charts.${groupBy}`);
  const bars = rows.map((row) => ({
    key: row.key,
    name: formatRowName(t, groupBy, row),
    amountCents: groupBy === 'coach' ? row.marginCents : row.netSalesCents,
  }));
  if (groupBy !== 'date') return <RankingChart label={label} bars={bars} />;
  const dateBars = bars.map((bar) => ({ ...bar, axisLabel: String(getDayOfMonth(bar.key)) }));
  return <BarChart label={label} bars={dateBars} highlightedKey={toDate} />;
}

interface SalesReportViewProps {
  groupBy: ReportGrouping;
  filter: ReportFilter;
  onChooseDates: () => void;
}

export function SalesReportView({ groupBy, filter, onChooseDates }: SalesReportViewProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetSalesReportQuery({ ...filter, groupBy });
  const report = query.currentData;
  const rows = report === undefined ? [] : listTableRows(report);
  const columns = useTableColumns(
    groupBy === 'coach' ? COACH_COLUMNS : SALES_COLUMNS,
    report === undefined ? [] : [...rows, report.totals],
  );

  // The heading and the total are part of the first and last item, so the table has no gaps.
  function renderRow(row: SalesReportRow): ReactElement {
    const name = formatRowName(t, groupBy, row);
    return (
      <Column>
        {row === rows[0] && <TableHeading label={t(`reports.columns.${groupBy}`)} columns={columns} />}
        <TableRow
          label={name}
          caption={row.tripCount === undefined ? undefined : t('reports.tripCount', { count: row.tripCount })}
          figures={row}
          columns={columns}
          onPress={() => openReportDetail(name, { ...filter, ...getRowFilter(groupBy, row) })}
        />
        {report && row === rows.at(-1) && (
          <TableTotal totals={report.totals} columns={columns} filter={filter} />
        )}
      </Column>
    );
  }

  return (
    <List
      items={rows}
      getKey={(row) => row.key}
      renderItem={renderRow}
      hasItemGap={false}
      header={
        <SummaryCard
          query={query}
          range={filter}
          figureNames={groupBy === 'coach' ? COACH_FIGURE_NAMES : SALES_FIGURE_NAMES}
          renderChart={(loadedReport) => rows.length > 0 && <SalesChart report={loadedReport} />}
          onChooseDates={onChooseDates}
        />
      }
      footer={
        rows.length > 0 && (
          <Text variant="caption" color="secondaryText">
            {t(groupBy === 'coach' ? 'reports.coachHelp' : 'reports.rowHelp')}
          </Text>
        )
      }
      emptyState={report && <EmptyReportState onChooseDates={onChooseDates} />}
      onRefresh={query.refetch}
    />
  );
}

import type { DailyReport, ReportFilter } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { BarChart } from './bar-chart';
import { EmptyReportState } from './empty-report-state';
import { openReportDetail } from './open-report-detail';
import { hasSalesOrRefunds } from './report-figures';
import { SALES_COLUMNS, TableHeading, TableRow, TableTotal, useTableColumns } from './report-table';
import { useGetDailyReportQuery } from './reports-api';
import { SummaryCard } from './summary-card';
import { TransactionList } from './transaction-list';

function ChannelChart({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const bars = report.rows.map(({ channel, netSalesCents }) => ({
    key: channel,
    axisLabel: t(`reports.channels.${channel}.name`),
    name: t(`reports.channels.${channel}.description`),
    amountCents: netSalesCents,
  }));
  return <BarChart label={t('reports.charts.daily')} bars={bars} />;
}

function ChannelTable({ report, filter }: { report: DailyReport; filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const columns = useTableColumns(SALES_COLUMNS, [...report.rows, report.totals]);
  return (
    <>
      <Column>
        <TableHeading label={t('reports.columns.daily')} columns={columns} />
        {report.rows.map(({ channel, ...figures }) => (
          <TableRow
            key={channel}
            label={t(`reports.channels.${channel}.name`)}
            caption={channel === 'cash' ? undefined : t(`reports.channels.${channel}.source`)}
            figures={figures}
            columns={columns}
            onPress={() =>
              openReportDetail(t(`reports.channels.${channel}.description`), { ...filter, channel })
            }
          />
        ))}
        <TableTotal totals={report.totals} columns={columns} filter={filter} />
      </Column>
      <Text variant="caption" color="secondaryText">
        {t('reports.typedReferencesHelp')}
      </Text>
    </>
  );
}

interface DailyReportViewProps {
  filter: ReportFilter;
  onChooseDates: () => void;
}

export function DailyReportView({ filter, onChooseDates }: DailyReportViewProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetDailyReportQuery(filter);
  const header = (
    <>
      <SummaryCard
        query={query}
        range={filter}
        figureNames={['netSalesCents', 'grossSalesCents', 'netCashCents', 'commissionCents']}
        renderChart={(report) => hasSalesOrRefunds(report.totals) && <ChannelChart report={report} />}
        onChooseDates={onChooseDates}
      />
      {query.currentData && hasSalesOrRefunds(query.currentData.totals) && (
        <>
          <ChannelTable report={query.currentData} filter={filter} />
          <SectionHeader title={t('reports.transactions')} />
        </>
      )}
    </>
  );
  return (
    <TransactionList
      filter={filter}
      headerQuery={query}
      header={header}
      emptyState={<EmptyReportState onChooseDates={onChooseDates} />}
    />
  );
}

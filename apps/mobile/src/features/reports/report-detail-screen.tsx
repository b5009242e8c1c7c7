import { type ReportFigures, type ReportFilter, reportFilterSchema } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { formatDateRange } from '../../ui/date-range';
import { Card, Divider } from '../../ui/layout';
import { AmountRow, SectionHeader } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { EmptyReportState } from './empty-report-state';
import { formatFigure } from './report-figures';
import { useGetDailyReportQuery } from './reports-api';
import { TransactionList } from './transaction-list';

const SECONDARY_FIGURE_NAMES = [
  'soldTicketCount',
  'netCashCents',
  'commissionCents',
  'overpaymentsCents',
] as const;

/** Continues the sum from net sales to the margin. */
function MarginRows({ totals }: { totals: ReportFigures }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  if (totals.transfersCents === 0 && totals.costsCents === 0) return null;
  return (
    <>
      {totals.transfersCents !== 0 && (
        <AmountRow label={t('reports.figures.transfersCents')} value={formatMoney(totals.transfersCents)} />
      )}
      <AmountRow label={t('reports.figures.costsCents')} value={formatMoney(-totals.costsCents)} />
      <Divider />
      <AmountRow label={t('reports.figures.marginCents')} value={formatMoney(totals.marginCents)} />
    </>
  );
}

function FigureCards({ totals, filter }: { totals: ReportFigures; filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const secondaryNames = SECONDARY_FIGURE_NAMES.filter((name) => totals[name] !== 0);
  return (
    <>
      <Card gap="sm">
        <AmountRow label={t('reports.figures.grossSalesCents')} value={formatMoney(totals.grossSalesCents)} />
        <AmountRow label={t('reports.figures.refundsCents')} value={formatMoney(-totals.refundsCents)} />
        <Divider />
        <AmountRow
          isTotal
          label={t('reports.figures.netSalesCents')}
          value={formatMoney(totals.netSalesCents)}
        />
        {filter.channel === undefined && <MarginRows totals={totals} />}
      </Card>
      {secondaryNames.length > 0 && (
        <Card gap="sm">
          {secondaryNames.map((name) => (
            <AmountRow
              key={name}
              label={t(`reports.figures.${name}`)}
              value={formatFigure(totals, name, formatMoney)}
            />
          ))}
        </Card>
      )}
      <SectionHeader title={t('reports.transactions')} />
    </>
  );
}

function ReportDetail({ title, filter }: { title: string; filter: ReportFilter }): ReactNode {
  const query = useGetDailyReportQuery(filter);
  const dates = formatDateRange(filter, useToday());
  const agentName = query.currentData?.agentName;
  return (
    <Screen title={title} subtitle={agentName ? `${dates} · ${agentName}` : dates}>
      <TransactionList
        filter={filter}
        headerQuery={query}
        header={
          <QueryView query={query}>
            {({ totals }) => <FigureCards totals={totals} filter={filter} />}
          </QueryView>
        }
        emptyState={<EmptyReportState />}
      />
    </Screen>
  );
}

/** The figures and transactions behind one row of a report. */
export function ReportDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ title?: string }>();
  const filter = reportFilterSchema.safeParse(params).data;
  if (filter === undefined) return <NotFoundScreen />;
  return <ReportDetail title={params.title ?? t('navigation.reports')} filter={filter} />;
}

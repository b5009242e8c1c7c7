import {
  type CommissionPeriod,
  commissionPeriodSchema,
  type CommissionReport,
  type DateRange,
} from '@bus/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndMonth, formatMonth, formatWeekday } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { ChoiceGroup } from '../../ui/choice-group';
import { formatDateRange } from '../../ui/date-range';
import { Card } from '../../ui/layout';
import { AmountRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Text } from '../../ui/text';
import { BarChart, BarChartSkeleton } from '../reports/bar-chart';
import { useGetCommissionReportQuery } from './balances-api';

const AXIS_LABEL_FORMATTERS = { day: formatWeekday, week: formatDayAndMonth, month: formatMonth };

/** Shows the amount of the tapped bar, and at first that of the current period. */
function CommissionChart({ period, rows }: CommissionReport & { period: CommissionPeriod }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedRow = rows.find((row) => row.fromDate === selectedDate) ?? rows.at(-1);
  if (selectedRow === undefined || rows.every((row) => row.commissionCents === 0)) {
    return (
      <Text variant="detail" color="secondaryText" align="center">
        {t(`balances.noCommission.${period}`, { periodCount: rows.length })}
      </Text>
    );
  }

  const formatPeriod = (range: DateRange): string =>
    range.toDate === today ? t(`balances.currentPeriods.${period}`) : formatDateRange(range, today);
  const bars = rows.map((row) => ({
    key: row.fromDate,
    axisLabel: AXIS_LABEL_FORMATTERS[period](row.fromDate),
    name: formatPeriod(row),
    amountCents: row.commissionCents,
  }));
  return (
    <>
      <AmountRow isTotal label={formatPeriod(selectedRow)} value={formatMoney(selectedRow.commissionCents)} />
      <BarChart
        label={t('balances.commission')}
        bars={bars}
        highlightedKey={selectedRow.fromDate}
        onSelect={setSelectedDate}
      />
    </>
  );
}

export function CommissionCard({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<CommissionPeriod>('day');
  const query = useGetCommissionReportQuery({ userId, period });
  return (
    <Card>
      <ChoiceGroup
        label={t('balances.commission')}
        choices={commissionPeriodSchema.options.map((value) => ({
          value,
          label: t(`balances.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query} skeleton={<BarChartSkeleton />}>
        {({ rows }) => <CommissionChart key={period} period={period} rows={rows} />}
      </QueryView>
    </Card>
  );
}

import type { DateRange, SalesReportFigures } from '@bus/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { formatDateRange } from '../../ui/date-range';
import { Icon } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { type QueryState, QueryView } from '../../ui/query-view';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { BarChartSkeleton } from './bar-chart';
import { type FigureName, formatFigure } from './report-figures';

interface FigureProps {
  totals: SalesReportFigures | undefined;
  name: FigureName;
  variant?: 'title' | 'detailStrong';
}

function Figure({ totals, name, variant = 'detailStrong' }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const label = t(`reports.figures.${name}`);
  const value = totals === undefined ? '–' : formatFigure(totals, name, formatMoney);
  return (
    <Column accessible aria-label={`${label} ${value}`} style={{ flexGrow: 1 }}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant={variant} isNumeric>
        {value}
      </Text>
    </Column>
  );
}

function DateRangeButton({ range, onPress }: { range: DateRange; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = formatDateRange(range, useToday());
  return (
    <Touchable aria-label={t('reports.changeDates', { dates })} onPress={onPress} style={styles.dateButton}>
      <Icon icon={CalendarDays} size={18} />
      <Text variant="detailStrong">{dates}</Text>
    </Touchable>
  );
}

interface SummaryCardProps<Report> {
  query: QueryState<Report>;
  range: DateRange;
  /** The first is the headline, and the others follow the chart. */
  figureNames: readonly [FigureName, ...FigureName[]];
  renderChart: (report: Report) => ReactNode;
  onChooseDates: () => void;
}

/** A report's totals and chart. The date button stays usable while the report loads or has failed. */
export function SummaryCard<Report extends { totals: SalesReportFigures }>({
  query,
  range,
  figureNames: [headlineName, ...otherNames],
  renderChart,
  onChooseDates,
}: SummaryCardProps<Report>): ReactNode {
  return (
    <Card>
      <Row canWrap>
        <Figure totals={query.currentData?.totals} name={headlineName} variant="title" />
        <DateRangeButton range={range} onPress={onChooseDates} />
      </Row>
      <QueryView query={query} skeleton={<BarChartSkeleton />}>
        {(report) => (
          <>
            {renderChart(report)}
            <Divider />
            <Row canWrap>
              {otherNames.map((name) => (
                <Figure key={name} totals={report.totals} name={name} />
              ))}
            </Row>
          </>
        )}
      </QueryView>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  dateButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));

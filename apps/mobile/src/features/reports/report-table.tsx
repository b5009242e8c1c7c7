import { formatAmount, type ReportFilter, type SalesReportFigures } from '@bus/contract';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useActor } from '../../state/use-actor';
import { Column, Divider, Row } from '../../ui/layout';
import { MAX_FONT_SCALE, Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openReportDetail } from './open-report-detail';
import { type FigureName, formatFigure } from './report-figures';

// Upper bounds of the mean glyph width of Inter, in dp.
const FIGURE_CHARACTER_WIDTH = 8.8;
const HEADING_CHARACTER_WIDTH = 7;

const MIN_LABEL_WIDTH = 76;

interface ColumnDefinition {
  figureName: FigureName;
  headingKey: ParseKeys;
}

interface TableColumn {
  figureName: FigureName;
  heading: string;
  minWidth: number;
  formatCell: (figures: SalesReportFigures) => string;
}

export const SALES_COLUMNS: ColumnDefinition[] = [
  { figureName: 'soldTicketCount', headingKey: 'reports.figures.soldTicketCount' },
  { figureName: 'refundsCents', headingKey: 'reports.figures.refundsCents' },
  { figureName: 'netSalesCents', headingKey: 'reports.columns.net' },
];

export const COACH_COLUMNS: ColumnDefinition[] = [
  { figureName: 'loadFactor', headingKey: 'reports.columns.load' },
  { figureName: 'costsCents', headingKey: 'reports.figures.costsCents' },
  { figureName: 'marginCents', headingKey: 'reports.figures.marginCents' },
];

function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

function useLabelStyle(): { flexGrow: number; flexBasis: number } {
  return { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * useFontScale() };
}

/** Sizes each column for its longest text, because virtualized rows cannot measure each other. */
export function useTableColumns(definitions: ColumnDefinition[], rows: SalesReportFigures[]): TableColumn[] {
  const { t } = useTranslation();
  const { currency } = useActor().company;
  const fontScale = useFontScale();
  return definitions.map(({ figureName, headingKey }) => {
    const heading = t(headingKey);
    const formatCell = (figures: SalesReportFigures): string =>
      formatFigure(figures, figureName, (amountCents) => formatAmount(amountCents, currency));
    const maxLength = rows.reduce((length, row) => Math.max(length, formatCell(row).length), 0);
    const minWidth =
      fontScale * Math.max(heading.length * HEADING_CHARACTER_WIDTH, maxLength * FIGURE_CHARACTER_WIDTH);
    return { figureName, heading, minWidth, formatCell };
  });
}

export function TableHeading({ label, columns }: { label: string; columns: TableColumn[] }): ReactNode {
  const styles = useStyles();
  const labelStyle = useLabelStyle();
  return (
    <View aria-hidden style={[styles.surface, styles.row, styles.heading]}>
      <Text variant="caption" color="secondaryText" style={labelStyle}>
        {label}
      </Text>
      <Row style={styles.cells}>
        {columns.map(({ figureName, heading, minWidth }) => (
          <Text key={figureName} variant="caption" color="secondaryText" align="right" style={{ minWidth }}>
            {heading}
          </Text>
        ))}
      </Row>
    </View>
  );
}

interface TableRowProps {
  label: string;
  caption?: string;
  figures: SalesReportFigures;
  columns: TableColumn[];
  /** The total row ends the table. */
  isTotal?: boolean;
  onPress: () => void;
}

/** The figures wrap below the label when the two don't fit side by side. */
export function TableRow({
  label,
  caption,
  figures,
  columns,
  isTotal = false,
  onPress,
}: TableRowProps): ReactNode {
  const styles = useStyles();
  const labelStyle = useLabelStyle();
  const spokenCells = columns.map((column) => `${column.heading} ${column.formatCell(figures)}`);
  return (
    <View style={[styles.surface, isTotal && styles.total]}>
      <Divider isInset={!isTotal} />
      <Touchable
        aria-label={[label, caption, ...spokenCells].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <Column style={labelStyle}>
          <Text variant={isTotal ? 'detailStrong' : 'detail'} numberOfLines={3}>
            {label}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          )}
        </Column>
        <Row style={styles.cells}>
          {columns.map(({ figureName, minWidth, formatCell }, index) => (
            <Text
              key={figureName}
              variant={isTotal || index === columns.length - 1 ? 'detailStrong' : 'detail'}
              color={(figures[figureName] ?? 0) < 0 ? 'danger' : 'text'}
              align="right"
              isNumeric
              style={{ minWidth }}
            >
              {formatCell(figures)}
            </Text>
          ))}
        </Row>
      </Touchable>
    </View>
  );
}

interface TableTotalProps {
  totals: SalesReportFigures;
  columns: TableColumn[];
  filter: ReportFilter;
}

export function TableTotal({ totals, columns, filter }: TableTotalProps): ReactNode {
  const { t } = useTranslation();
  const label = t('reports.total');
  return (
    <TableRow
      isTotal
      label={label}
      figures={totals}
      columns={columns}
      onPress={() => openReportDetail(label, filter)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  heading: {
    minHeight: 0,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  total: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  cells: { flexGrow: 1.5, justifyContent: 'space-between' },
}));

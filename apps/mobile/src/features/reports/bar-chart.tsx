import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../state/use-actor';
import { Column } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { calculateAxisTicks, formatAxisTick } from './chart-axis';

const PLOT_HEIGHT = 112;
const AXIS_WIDTH = 46;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 88;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 8;
// The axes have a fixed size. Screen readers and the text beside the chart give the same values.
const MAX_LABEL_FONT_SCALE = 1.15;

interface Bar {
  key: string;
  axisLabel: string;
  /** Spoken by screen readers, before the amount. */
  name: string;
  amountCents: number;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  /** Dims every other bar. */
  highlightedKey?: string;
  onSelect?: (key: string) => void;
}

/** Vertical bars over a money axis. A negative amount extends below the zero line. */
export function BarChart({ label, bars, highlightedKey, onSelect }: BarChartProps): ReactNode {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const ticks = calculateAxisTicks(bars.map((bar) => bar.amountCents));
  const maxCents = Math.max(...ticks);
  const heightPerCent = PLOT_HEIGHT / (maxCents - Math.min(...ticks));
  const getTop = (amountCents: number): number => (maxCents - amountCents) * heightPerCent;
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  function renderBar({ key, axisLabel, name, amountCents }: Bar, index: number): ReactNode {
    const height = amountCents === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, Math.abs(amountCents) * heightPerCent);
    const isDimmed = highlightedKey !== undefined && key !== highlightedKey;
    const hasLabel = (bars.length - 1 - index) % labelInterval === 0;
    const columnProps = { 'aria-label': `${name}: ${formatMoney(amountCents)}`, style: styles.column };
    const content = (
      <>
        <View style={[styles.bar, { height, top: amountCents < 0 ? getTop(0) : getTop(0) - height }]}>
          <View
            style={[styles.barFill, amountCents < 0 && styles.negativeBar, isDimmed && styles.dimmedBar]}
          />
        </View>
        {hasLabel && (
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.barLabel}
          >
            {axisLabel}
          </Text>
        )}
      </>
    );
    if (onSelect === undefined) {
      return (
        <View key={key} accessible role="img" {...columnProps}>
          {content}
        </View>
      );
    }
    return (
      <Touchable key={key} onPress={() => onSelect(key)} {...columnProps}>
        {content}
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      {ticks.map((tickCents) => (
        <View
          key={tickCents}
          aria-hidden
          style={[styles.tick, { top: getTop(tickCents) - LABEL_HEIGHT / 2 }]}
        >
          <Text
            variant="caption"
            color="secondaryText"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.tickLabel}
          >
            {formatAxisTick(tickCents)}
          </Text>
          <View style={styles.gridLine} />
        </View>
      ))}
      {bars.map(renderBar)}
    </View>
  );
}

/** Stands in for a BarChart and the row of figures beside it. */
export function BarChartSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={PLOT_HEIGHT + LABEL_HEIGHT} />
      <Skeleton height={36} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  chart: {
    flexDirection: 'row',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: SPACING.sm,
    paddingLeft: AXIS_WIDTH - SPACING.xs,
  },
  tick: {
    position: 'absolute',
    left: -SPACING.sm,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  tickLabel: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  column: { flex: 1, alignItems: 'center' },
  // The opaque background hides the grid lines behind a dimmed bar.
  bar: { position: 'absolute', width: '68%', maxWidth: 44, backgroundColor: colors.surface },
  barFill: { flex: 1, borderRadius: 5, backgroundColor: colors.primary },
  negativeBar: { backgroundColor: colors.danger },
  dimmedBar: { opacity: 0.42 },
  barLabel: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    maxWidth: LABEL_WIDTH,
    pointerEvents: 'none',
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../state/use-actor';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';

const MAX_BAR_COUNT = 5;

interface RankingChartProps {
  label: string;
  /** In rank order. */
  bars: { key: string; name: string; amountCents: number }[];
}

/** Horizontal bars for the first few of `bars`, whose names are too long for an axis. */
export function RankingChart({ label, bars }: RankingChartProps): ReactNode {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const visibleBars = bars.slice(0, MAX_BAR_COUNT);
  const maxCents = Math.max(1, ...visibleBars.map((bar) => Math.abs(bar.amountCents)));
  return (
    <Column gap="sm" role="group" aria-label={label}>
      {visibleBars.map(({ key, name, amountCents }) => (
        <Column key={key} gap="xs" accessible role="img" aria-label={`${name}: ${formatMoney(amountCents)}`}>
          <Row>
            <Text variant="caption" color="secondaryText" numberOfLines={1} isFlexible>
              {name}
            </Text>
            <Text variant="captionStrong" color={amountCents < 0 ? 'danger' : 'text'} isNumeric>
              {formatMoney(amountCents)}
            </Text>
          </Row>
          <View
            style={[
              styles.bar,
              amountCents < 0 && styles.negativeBar,
              { width: `${(100 * Math.abs(amountCents)) / maxCents}%` },
            ]}
          />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 10, minWidth: 2, borderRadius: 4, backgroundColor: colors.primary },
  negativeBar: { backgroundColor: colors.danger },
}));

import type { TFunction } from 'i18next';
import BusFront from 'lucide-react-native/icons/bus-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../ui/badge';
import { Icon, IconTile } from '../../../ui/icon';
import { Card, Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { createStyles, RADII, SPACING, type Tone } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { TimeBand } from './time-bands';

const AXIS_WIDTH = 32;

function formatHours(t: TFunction, { minHours, maxHours }: TimeBand): string {
  if (maxHours === null) {
    return minHours === 0
      ? t('accounts.cancelRules.anyTime')
      : t('accounts.cancelRules.atLeast', { minHours });
  }
  if (minHours === 0) return t('accounts.cancelRules.under', { maxHours });
  return t('accounts.cancelRules.between', { minHours, maxHours });
}

function describeFee(t: TFunction, feePercent: number): { label: string; tone: Tone } {
  if (feePercent === 0) return { label: t('accounts.cancelRules.noFee'), tone: 'success' };
  if (feePercent === 100) return { label: t('accounts.cancelRules.noRefund'), tone: 'danger' };
  return { label: t('accounts.cancelRules.fee', { percent: feePercent }), tone: 'warning' };
}

function BandRow({ band, onPress }: { band: TimeBand; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hours = formatHours(t, band);
  const fee = describeFee(t, band.feePercent);
  const refundPercent = Number((100 - band.feePercent).toFixed(2));
  const hasRule = band.ruleId !== null;
  return (
    <Touchable aria-label={`${hours}, ${fee.label}`} onPress={onPress} style={styles.band}>
      <View style={styles.axis}>
        <View style={styles.axisMarker} />
        <View style={styles.axisLine} />
      </View>
      <Column gap="sm" isFlexible style={styles.bandContent}>
        <Row>
          <Text variant="bodyStrong" isFlexible>
            {hours}
          </Text>
          <Badge {...fee} />
          <Icon icon={hasRule ? ChevronRight : Plus} color="secondaryText" />
        </Row>
        <ProgressBar value={refundPercent} max={100} />
        <Text variant="caption" color="secondaryText">
          {hasRule
            ? t('accounts.cancelRules.refundShare', { percent: refundPercent })
            : t('accounts.cancelRules.uncovered')}
        </Text>
      </Column>
    </Touchable>
  );
}

interface BandTimelineProps {
  bands: TimeBand[];
  onBandPress: (band: TimeBand) => void;
}

/** Draws the bands on a time axis that ends at departure. */
export function BandTimeline({ bands, onBandPress }: BandTimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.timeline}>
      {bands.map((band) => (
        <BandRow key={band.minHours} band={band} onPress={() => onBandPress(band)} />
      ))}
      <Row gap="md" align="flex-start">
        <IconTile icon={BusFront} size={AXIS_WIDTH} isRound />
        <Column isFlexible>
          <Text variant="bodyStrong">{t('accounts.cancelRules.departure')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('accounts.cancelRules.afterDeparture')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  timeline: { gap: 0 },
  band: { flexDirection: 'row', gap: SPACING.md },
  bandContent: { paddingBottom: SPACING.xl },
  axis: { width: AXIS_WIDTH, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  axisMarker: {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.primary,
  },
  axisLine: { flex: 1, width: 2, borderRadius: RADII.pill, backgroundColor: colors.divider },
}));

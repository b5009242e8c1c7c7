import type { CancellationQuote, FeeBand } from '@bus/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../state/use-actor';
import { Column, Row } from '../../ui/layout';
import { AmountRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';
import type { PayoutOption } from './cancellation-values';

function formatBandHours({ minHours, maxHours }: FeeBand): string {
  if (maxHours === null)
    return minHours === 0 ? t('refunds.bands.always') : t('refunds.bands.over', { minHours });
  return minHours === 0
    ? t('refunds.bands.under', { maxHours })
    : t('refunds.bands.between', { minHours, maxHours });
}

function formatBandFee({ feePercent }: FeeBand): string {
  if (feePercent === 0) return t('refunds.bands.noFee');
  return feePercent === 100 ? t('refunds.bands.noRefund') : t('refunds.bands.fee', { feePercent });
}

function FeeBands({ bands }: { bands: FeeBand[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-start" canWrap>
      {bands.map((band) => (
        <Column key={band.minHours} accessible aria-selected={band.isCurrent} style={styles.band}>
          <View style={[styles.bar, band.isCurrent && styles.currentBar]} />
          <Text variant="caption" color="secondaryText" align="center">
            {formatBandHours(band)}
          </Text>
          <Text
            variant={band.isCurrent ? 'detailStrong' : 'detail'}
            color={band.isCurrent ? 'primary' : 'secondaryText'}
            align="center"
          >
            {formatBandFee(band)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface QuoteSummaryProps {
  quote: CancellationQuote;
  /** Undefined when the whole refund stays due. */
  payout: PayoutOption | undefined;
}

export function QuoteSummary({ quote, payout }: QuoteSummaryProps): ReactNode {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { feeBands, paidCents, feePercent, feeCents, refundCents } = quote;
  return (
    <>
      {feeBands.length > 0 && <FeeBands bands={feeBands} />}
      <Column gap="sm" style={styles.amounts}>
        <AmountRow label={t('tickets.paid')} value={formatMoney(paidCents)} />
        <AmountRow label={t('refunds.fee', { feePercent })} value={formatMoney(-feeCents)} />
        {payout && payout.amountCents < refundCents && (
          <AmountRow label={t('refunds.otherPart')} value={formatMoney(payout.amountCents - refundCents)} />
        )}
        <AmountRow
          isTotal
          label={t(payout ? `refunds.totals.${payout.method}` : 'refunds.due')}
          value={formatMoney(payout?.amountCents ?? refundCents)}
        />
      </Column>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  band: { flexGrow: 1, flexBasis: 68 },
  bar: { height: 6, marginBottom: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.divider },
  currentBar: { backgroundColor: colors.primary },
  amounts: { padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.background },
}));

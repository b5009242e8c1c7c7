import type { Dashboard, DashboardQuery } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../state/use-actor';
import { Column, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text, TEXT_STYLES } from '../../ui/text';
import { useColors } from '../../ui/theme';

const TREND_HEIGHT = 46;
const MIN_BAR_HEIGHT = 4;

interface FigureProps {
  label: string;
  /** Undefined while it loads, and null when it could not be loaded. */
  amountCents: number | null | undefined;
  variant?: 'display' | 'bodyStrong';
}

function Figure({ label, amountCents, variant = 'bodyStrong' }: FigureProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const amount = typeof amountCents === 'number' ? formatMoney(amountCents) : '–';
  return (
    <Column accessible aria-label={`${label} ${amount}`} style={{ flexGrow: 1 }}>
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      {amountCents === undefined ? (
        <Skeleton
          color="brandMuted"
          width={4 * TEXT_STYLES[variant].fontSize}
          height={TEXT_STYLES[variant].lineHeight}
        />
      ) : (
        <Text variant={variant} color="onBrand" isNumeric>
          {amount}
        </Text>
      )}
    </Column>
  );
}

function SalesTrend({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const maxCents = Math.max(1, ...dashboard.dailySales.map((day) => day.grossSalesCents));
  return (
    <Row
      gap="xs"
      align="flex-end"
      role="img"
      aria-label={t('dashboard.trend')}
      style={{ height: TREND_HEIGHT }}
    >
      {dashboard.dailySales.map(({ date, grossSalesCents }) => (
        <View
          key={date}
          style={{
            width: 9,
            height: Math.max(MIN_BAR_HEIGHT, (TREND_HEIGHT * grossSalesCents) / maxCents),
            borderRadius: 3,
            backgroundColor: date === dashboard.date ? colors.accent : colors.brandMuted,
          }}
        />
      ))}
    </Row>
  );
}

interface SalesSummaryProps {
  scope: DashboardQuery['scope'];
  dashboard: Dashboard | undefined;
  isLoading: boolean;
}

export function SalesSummary({ scope, dashboard, isLoading }: SalesSummaryProps): ReactNode {
  const { t } = useTranslation();
  const missingAmount = isLoading ? undefined : null;
  return (
    <Column gap="md">
      <Row canWrap>
        <Figure
          variant="display"
          label={t(`dashboard.grossSales.${scope}`)}
          amountCents={dashboard?.grossSalesCents ?? missingAmount}
        />
        {dashboard && <SalesTrend dashboard={dashboard} />}
      </Row>
      <Row canWrap>
        <Figure label={t('dashboard.netCash')} amountCents={dashboard?.netCashCents ?? missingAmount} />
        <Figure label={t('dashboard.refunds')} amountCents={dashboard?.refundsCents ?? missingAmount} />
        <Figure label={t('dashboard.commission')} amountCents={dashboard?.commissionCents ?? missingAmount} />
      </Row>
    </Column>
  );
}

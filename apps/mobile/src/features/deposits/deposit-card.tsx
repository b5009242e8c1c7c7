import type { Deposit } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { HeadlineAmount } from '../balances/headline-amount';
import { DepositStatusBadge } from './deposit-status-badge';

function DetailRow({
  label,
  value,
  timestamp = null,
}: {
  label: string;
  value: string;
  timestamp?: string | null;
}): ReactNode {
  const today = useToday();
  return (
    <Row accessible gap="lg" align="flex-start">
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
      <Column isFlexible>
        <Text variant="detailStrong" align="right">
          {value}
        </Text>
        {timestamp !== null && (
          <Text variant="caption" color="secondaryText" align="right">
            {formatDateTime(timestamp, today)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function DepositCard({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  return (
    <Card>
      <Row canWrap justify="space-between">
        <HeadlineAmount amount={formatMoney(deposit.amountCents)} />
        <DepositStatusBadge status={deposit.status} />
      </Row>
      <Divider />
      <DetailRow label={t('deposits.user')} value={deposit.userName} />
      <DetailRow label={t('deposits.counter')} value={deposit.counterName} />
      <DetailRow label={t('deposits.date')} value={formatDate(deposit.depositDate)} />
      {deposit.reference !== '' && <DetailRow label={t('deposits.reference')} value={deposit.reference} />}
      <DetailRow
        label={t('deposits.recordedBy')}
        value={deposit.recorderName}
        timestamp={deposit.recordedAt}
      />
      {deposit.confirmerName !== null && (
        <DetailRow
          label={t('deposits.confirmedBy')}
          value={deposit.confirmerName}
          timestamp={deposit.confirmedAt}
        />
      )}
    </Card>
  );
}

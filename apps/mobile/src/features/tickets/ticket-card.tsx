import { formatPnr, type Ticket } from '@bus/contract';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useMoneyFormatter } from '../../state/use-actor';
import { Badge } from '../../ui/badge';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { AmountRow } from '../../ui/list-row';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { JourneySummary } from './journey-summary';
import { TicketPassengers } from './ticket-passengers';
import { TicketStatusBadge } from './ticket-status-badge';

const NOTCH_RADIUS = 10;

function Perforation(): ReactNode {
  const { divider, background } = useColors();
  return (
    <View aria-hidden style={{ marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm }}>
      <Svg width="100%" height={2 * NOTCH_RADIUS}>
        <Line
          x1="0"
          x2="100%"
          y1={NOTCH_RADIUS}
          y2={NOTCH_RADIUS}
          stroke={divider}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
        <Circle cx="0" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={background} />
        <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={background} />
      </Svg>
    </View>
  );
}

function getTotalLabelKey({ status }: Ticket): ParseKeys {
  if (status === 'sold') return 'tickets.paid';
  return status === 'held' || status === 'booked' ? 'tickets.toPay' : 'tickets.fare';
}

export function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const payment = ticket.payments.find(({ status, isOverpayment }) => status === 'paid' && !isOverpayment);

  return (
    <Card style={{ paddingTop: SPACING.sm }}>
      <Row>
        <Column isFlexible gap="xs" align="flex-start">
          <Text variant="caption" color="secondaryText">
            {t('tickets.pnr')}
          </Text>
          <Text variant="title" selectable style={{ letterSpacing: 0.5 }}>
            {formatPnr(ticket.pnr)}
          </Text>
          <Row gap="xs" canWrap>
            <TicketStatusBadge status={ticket.status} />
            {payment && <Badge label={t(`common.paymentMethods.${payment.method}`)} />}
          </Row>
        </Column>
        <View style={{ marginRight: -SPACING.sm }}>
          <QrCode value={ticket.pnr} size={84} label={t('tickets.qrCode')} />
        </View>
      </Row>
      <Perforation />
      <JourneySummary ticket={ticket} />
      <Divider />
      <TicketPassengers ticket={ticket} />
      <Divider />
      <AmountRow isTotal label={t(getTotalLabelKey(ticket))} value={formatMoney(ticket.totalFareCents)} />
    </Card>
  );
}

import { formatPnr, type Passenger, type Ticket } from '@bus/contract';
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

function PassengerRow({ passenger, fare }: { passenger: Passenger; fare: string }): ReactNode {
  const { t } = useTranslation();
  const { seatNumber, name, phone, gender, idNumber } = passenger;
  const details = [
    phone,
    t(`checkout.genders.${gender}`),
    ...(idNumber === null ? [] : [t('tickets.idNumber', { idNumber })]),
  ];
  return (
    <Row>
      <Badge tone="primary" label={seatNumber} />
      <Column isFlexible>
        <Text variant="detailStrong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {details.join(' · ')}
        </Text>
      </Column>
      <Text variant="detail" color="secondaryText" isNumeric>
        {fare}
      </Text>
    </Row>
  );
}

export function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const payment = ticket.payments.find(({ status }) => status === 'paid');
  const totalLabel = payment
    ? `${t('tickets.paid')} · ${t(`common.paymentMethods.${payment.method}`)}`
    : t('tickets.fare');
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
          <TicketStatusBadge status={ticket.status} />
        </Column>
        <View style={{ marginRight: -SPACING.sm }}>
          <QrCode value={ticket.pnr} size={84} label={t('tickets.qrCode')} />
        </View>
      </Row>
      <Perforation />
      <JourneySummary ticket={ticket} />
      <Divider />
      {ticket.passengers.map((passenger, index) => (
        <PassengerRow key={index} passenger={passenger} fare={formatMoney(ticket.seatFareCents)} />
      ))}
      {ticket.passengers.length === 0 && (
        <Row canWrap>
          {ticket.seatNumbers.map((seatNumber) => (
            <Badge key={seatNumber} tone="primary" label={seatNumber} />
          ))}
        </Row>
      )}
      <Divider />
      <AmountRow isTotal label={totalLabel} value={formatMoney(ticket.totalFareCents)} />
    </Card>
  );
}

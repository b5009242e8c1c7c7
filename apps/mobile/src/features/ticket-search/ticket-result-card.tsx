import { formatPnr, type TicketSummary } from '@bus/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TicketStatusBadge } from '../tickets/ticket-status-badge';

export function TicketResultCard({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const names = new Set(ticket.passengers.map((passenger) => passenger.name));
  const phones = new Set(ticket.passengers.map((passenger) => passenger.phone));

  return (
    <Touchable onPress={() => router.navigate(`/tickets/${ticket.id}`)}>
      <Card gap="sm" style={{ paddingVertical: SPACING.md }}>
        <Row align="flex-start">
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {[...names].join(', ') || formatPnr(ticket.pnr)}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {[formatPnr(ticket.pnr), ...phones].join(' · ')}
            </Text>
          </Column>
          <TicketStatusBadge status={ticket.status} />
        </Row>
        <Divider />
        <Row>
          <Column isFlexible>
            <Text variant="detailStrong" numberOfLines={2}>
              {`${formatDateTime(ticket.departAt, today)} · ${ticket.seatNumbers.join(', ')}`}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {`${ticket.boardingStopName} – ${ticket.droppingStopName}`}
            </Text>
            {ticket.tripStatus === 'cancelled' && (
              <Text variant="captionStrong" color="danger">
                {t('ticketSearch.tripCancelled')}
              </Text>
            )}
          </Column>
          <Text variant="bodyStrong" isNumeric>
            {formatMoney(ticket.totalFareCents)}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

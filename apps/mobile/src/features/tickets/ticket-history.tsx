import { formatPnr, type Ticket, type TicketEvent } from '@bus/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { LinkButton } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DetailRow } from './detail-row';

function EventRow({ event }: { event: TicketEvent }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const {
    previousSeatNumbers,
    seatNumbers,
    amountCents,
    pnr,
    reason = null,
    reference = null,
  } = event.details;
  const titleParts = [
    t(`tickets.events.${event.type}`),
    [previousSeatNumbers?.join(', '), seatNumbers?.join(', ')].filter(Boolean).join(' → '),
    amountCents !== undefined && formatMoney(amountCents),
    pnr !== undefined && formatPnr(pnr),
  ];
  return (
    <DetailRow
      title={titleParts.filter(Boolean).join(' · ')}
      details={[event.userName ?? t('tickets.automatic'), event.counterName, reason, reference]}
      value={formatDateTime(event.createdAt, today)}
    />
  );
}

/** Lists the newest event first. */
export function TicketHistory({ ticket: { history, replacesTicketId } }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Text role="heading" variant="bodyStrong" isFlexible>
          {t('tickets.history')}
        </Text>
        {replacesTicketId !== null && (
          <LinkButton
            label={t('tickets.openOldTicket')}
            onPress={() => router.push(`/tickets/${replacesTicketId}`)}
          />
        )}
      </Row>
      {history.map((event, index) => <EventRow key={index} event={event} />).reverse()}
    </Card>
  );
}

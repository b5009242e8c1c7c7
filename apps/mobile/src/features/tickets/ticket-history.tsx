import type { TicketEvent } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useToday } from '../../state/use-server-time';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Lists the newest event first. */
export function TicketHistory({ events }: { events: TicketEvent[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('tickets.history')}
      </Text>
      {[...events].reverse().map((event, index) => (
        <Row key={index} align="flex-start">
          <Column isFlexible>
            <Text variant="detailStrong">{t(`tickets.events.${event.type}`)}</Text>
            <Text variant="caption" color="secondaryText">
              {[event.userName ?? t('tickets.automatic'), event.counterName].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Text variant="detail" color="secondaryText" isNumeric>
            {formatDateTime(event.createdAt, today)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

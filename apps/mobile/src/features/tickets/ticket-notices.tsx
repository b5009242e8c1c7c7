import type { Ticket } from '@bus/contract';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useToday } from '../../state/use-server-time';
import { LinkButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { PendingChargeNotice } from './pending-charge-notice';

/** What the agent must know before acting on the ticket. */
export function TicketNotices({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { expiresAt, replacedByTicketId } = ticket;
  return (
    <>
      {ticket.isDisrupted && <Notice tone="danger" message={t('tickets.disrupted')} />}
      {ticket.status === 'booked' && expiresAt !== null && (
        <Notice
          tone="booked"
          icon={Bookmark}
          message={t('tickets.payBy', { time: formatDateTime(expiresAt, today) })}
        />
      )}
      <PendingChargeNotice ticket={ticket} />
      {replacedByTicketId !== null && (
        <Notice
          tone="primary"
          icon={CalendarSync}
          message={t('tickets.replaced')}
          action={
            <LinkButton
              label={t('tickets.openNewTicket')}
              onPress={() => router.push(`/tickets/${replacedByTicketId}`)}
            />
          }
        />
      )}
    </>
  );
}

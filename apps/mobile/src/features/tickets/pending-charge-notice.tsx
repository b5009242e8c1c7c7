import { SECOND_MS, type Ticket } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { LinkButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useGetTicketQuery } from './tickets-api';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

export function hasPendingCharge(ticket: Ticket): boolean {
  return ticket.payments.some((payment) => payment.status === 'pending');
}

/** It polls `ticket`, so that the agent learns of a paid charge before collecting the fare another way. */
export function PendingChargeNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const isPending = hasPendingCharge(ticket);
  useGetTicketQuery(isPending ? ticket.id : skipToken, usePolling(POLL_INTERVAL_MS));
  if (!isPending) return null;
  return (
    <Notice
      icon={QrCode}
      message={t('tickets.chargePending')}
      action={
        ticket.allowedActions.includes('charge') && (
          <LinkButton
            label={t('tickets.showCode')}
            onPress={() => router.replace(`/tickets/${ticket.id}/qr-payment`)}
          />
        )
      }
    />
  );
}

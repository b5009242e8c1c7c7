import type { Ticket } from '@bus/contract';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../ui/button';
import { Notice } from '../../ui/notice';

export function hasPendingCharge(ticket: Ticket): boolean {
  return ticket.payments.some((payment) => payment.status === 'pending');
}

export function PendingChargeNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  if (!hasPendingCharge(ticket)) return null;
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

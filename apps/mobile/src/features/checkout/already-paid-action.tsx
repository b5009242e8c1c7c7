import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Replaces a payment form's actions once its ticket was paid by a charge or at another counter. */
export function AlreadyPaidAction({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={t('checkout.alreadyPaid')} />
      <Button
        label={t('pendingRequests.openTicket')}
        onPress={() => router.replace(`/tickets/${ticketId}`)}
      />
    </>
  );
}

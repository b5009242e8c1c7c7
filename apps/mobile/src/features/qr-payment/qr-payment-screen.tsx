import type { Payment, Ticket } from '@bus/contract';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { Screen, ScreenContent } from '../../ui/screen';
import { TicketLoader } from '../tickets/ticket-loader';
import { PendingCharge } from './pending-charge';
import { ScanCodeButton } from './scan-code-button';

const FAILURE_APPEARANCES = {
  failed: { icon: CircleX, tone: 'danger' },
  expired: { icon: TimerOff, tone: 'warning' },
  released: { icon: TimerOff, tone: 'warning' },
  overpaid: { icon: TriangleAlert, tone: 'danger' },
} as const;

interface ChargeProps {
  ticket: Ticket;
  charge: Payment;
}

function getFailure({ ticket, charge }: ChargeProps): keyof typeof FAILURE_APPEARANCES {
  if (charge.isOverpayment) return 'overpaid';
  if (charge.status === 'failed') return 'failed';
  return ticket.status === 'cancelled' ? 'released' : 'expired';
}

function ChargeFailure(props: ChargeProps): ReactNode {
  const { t } = useTranslation();
  const failure = getFailure(props);
  return (
    <Card>
      <EmptyState
        {...FAILURE_APPEARANCES[failure]}
        title={t(`qrPayment.${failure}.title`)}
        message={t(`qrPayment.${failure}.message`)}
      />
    </Card>
  );
}

function ChargeActions({ ticket, charge }: ChargeProps): ReactNode {
  const { t } = useTranslation();
  const oldTicketId = charge.rescheduledTicketId;
  const checkoutUrl = `/tickets/${ticket.id}/checkout`;
  const restartUrl = oldTicketId === null ? checkoutUrl : `/tickets/${oldTicketId}/reschedule`;
  const paymentUrl = oldTicketId === null ? checkoutUrl : `${restartUrl}/confirm?heldTicketId=${ticket.id}`;

  if (charge.status === 'pending') {
    return (
      <>
        {ticket.allowedActions.includes('chargeScannedCode') && charge.qrText !== null && (
          <ScanCodeButton paymentId={charge.id} />
        )}
        <Button
          variant="plain"
          label={t('qrPayment.payAnotherWay')}
          onPress={() => router.replace(paymentUrl)}
        />
      </>
    );
  }
  if (charge.isOverpayment) {
    return (
      <Button
        label={t('pendingRequests.openTicket')}
        onPress={() => router.replace(`/tickets/${ticket.id}`)}
      />
    );
  }
  if (ticket.status === 'cancelled') {
    return <Button label={t('qrPayment.startAgain')} onPress={() => router.replace(restartUrl)} />;
  }
  return <Button label={t('qrPayment.choosePayment')} onPress={() => router.replace(paymentUrl)} />;
}

/** Moves on to the sold ticket, which confirms the payment. */
function PaidRedirect({ charge }: { charge: Payment }): ReactNode {
  const { haptics } = useServices();
  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);
  return <Redirect href={`/tickets/${charge.ticketId}?chargedCents=${charge.amountCents}`} />;
}

function QrPayment({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const charges = ticket.payments.filter((payment) => payment.isGatewayCharge);
  const paidCharge = charges.find((payment) => payment.status === 'paid' && !payment.isOverpayment);
  const charge = charges.at(-1);
  if (paidCharge !== undefined) return <PaidRedirect charge={paidCharge} />;
  if (charge === undefined || ticket.status === 'sold') return <Redirect href={`/tickets/${ticket.id}`} />;

  return (
    <Screen
      title={t('qrPayment.title')}
      subtitle={`${ticket.routeName} · ${ticket.seatNumbers.join(', ')}`}
      footer={<ChargeActions ticket={ticket} charge={charge} />}
    >
      <ScreenContent>
        {charge.status === 'pending' ? (
          <PendingCharge ticket={ticket} charge={charge} />
        ) : (
          <ChargeFailure ticket={ticket} charge={charge} />
        )}
      </ScreenContent>
    </Screen>
  );
}

/** Shows the ticket's latest charge. */
export function QrPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  return (
    <TicketLoader ticketId={ticketId} title={t('qrPayment.title')}>
      {(ticket) => <QrPayment ticket={ticket} />}
    </TicketLoader>
  );
}

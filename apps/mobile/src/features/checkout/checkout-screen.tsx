import type { Ticket } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useServices } from '../../services/services';
import { useMoneyFormatter } from '../../state/use-actor';
import { useHasPassed, useToday } from '../../state/use-server-time';
import { Form } from '../../ui/form/form';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { AmountRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Screen, ScreenContent } from '../../ui/screen';
import { hasPendingCharge, PendingChargeNotice } from '../tickets/pending-charge-notice';
import { TicketLoader } from '../tickets/ticket-loader';
import { AlreadyPaidAction } from './already-paid-action';
import { CheckoutActions, type CheckoutIntent } from './checkout-actions';
import {
  type CheckoutValues,
  createCheckoutValues,
  parsePassengers,
  validatePassengers,
} from './checkout-values';
import { HoldAgainAction } from './hold-again-action';
import { HoldCountdown } from './hold-countdown';
import { PassengerCard } from './passenger-card';
import { PaymentCard } from './payment-card';
import { buildPaymentInput, calculateChangeCents, validatePayment } from './payment-values';
import { useBookTicketMutation, useSellTicketMutation } from './sales-api';
import { useReleaseOnLeave } from './use-release-on-leave';

interface CheckoutFormProps {
  ticket: Ticket;
  shouldReleaseOnLeave: boolean;
  onTicketReplaced: (ticketId: string) => void;
}

function CheckoutForm({ ticket, shouldReleaseOnLeave, onTicketReplaced }: CheckoutFormProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const [sellTicket, sale] = useSellTicketMutation();
  const [bookTicket, booking] = useBookTicketMutation();
  const { id: ticketId, totalFareCents } = ticket;
  const isUnpaid = ticket.status === 'held' || ticket.status === 'booked';
  const hasExpired = useHasPassed(ticket.expiresAt) || ticket.status === 'cancelled';
  // A ref, because Formik validates and submits before the next render.
  const intent = useRef<CheckoutIntent>('sell');

  const formik = useFormik<CheckoutValues>({
    initialValues: createCheckoutValues(ticket),
    validate: (values) => ({
      ...validatePassengers(values),
      ...(intent.current === 'sell' && validatePayment(values, ticket, totalFareCents)),
    }),
    onSubmit: submitCheckout,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formik.dirty && ticket.status !== 'sold');
  const { keepHold } = useReleaseOnLeave(ticket, shouldReleaseOnLeave);

  async function submitCheckout(values: CheckoutValues): Promise<void> {
    const passengers = parsePassengers(values);
    const { data: result } =
      intent.current === 'book'
        ? await bookTicket({ ticketId, passengers })
        : await sellTicket({ ticketId, passengers, payment: buildPaymentInput(values, ticket) });
    if (result === undefined) return haptics.signalError();

    keepHold();
    allowLeaving();
    if (hasPendingCharge(result)) return router.replace(`/tickets/${ticketId}/qr-payment`);
    haptics.signalSuccess();
    const changeCents = result.status === 'sold' ? calculateChangeCents(values, totalFareCents) : 0;
    router.replace(`/tickets/${ticketId}?changeCents=${changeCents}`);
  }

  async function submitIntent(newIntent: CheckoutIntent): Promise<void> {
    if (formik.isSubmitting) return;
    intent.current = newIntent;
    await formik.submitForm();
  }

  function renderFooter(): ReactNode {
    const isEditing = !formik.isSubmitting && !sale.isSuccess;
    if (isEditing && hasExpired) return <HoldAgainAction expiredTicket={ticket} onHeld={onTicketReplaced} />;
    if (isEditing && !isUnpaid) return <AlreadyPaidAction ticketId={ticketId} />;
    const request = intent.current === 'book' ? booking : sale;
    return (
      <>
        {request.originalArgs?.ticketId === ticketId && <ErrorNotice error={request.error} />}
        <CheckoutActions
          ticket={ticket}
          activeIntent={formik.isSubmitting ? intent.current : null}
          onSubmit={submitIntent}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('checkout.title')}
      subtitle={`${formatDateTime(ticket.departAt, today)} · ${ticket.droppingStopName}`}
      headerAccessory={<HoldCountdown ticket={ticket} />}
      footer={renderFooter()}
    >
      <ScreenContent>
        {!sale.isSuccess && <PendingChargeNotice ticket={ticket} />}
        <Form formik={formik}>
          {formik.values.passengers.map((passenger, index) => (
            <PassengerCard key={passenger.seatNumber} passenger={passenger} index={index} />
          ))}
          <PaymentCard ticket={ticket} totalCents={totalFareCents} totalLabel={t('checkout.total')}>
            <AmountRow
              label={t('checkout.fare', {
                count: ticket.seatNumbers.length,
                fare: formatMoney(ticket.seatFareCents),
              })}
              value={formatMoney(totalFareCents)}
            />
          </PaymentCard>
        </Form>
      </ScreenContent>
      {discardSheet}
    </Screen>
  );
}

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ ticketId: string; shouldReleaseOnLeave?: string }>();
  const [ticketId, setTicketId] = useState(params.ticketId);
  return (
    <TicketLoader ticketId={ticketId} title={t('checkout.title')}>
      {(ticket) => (
        <CheckoutForm
          ticket={ticket}
          shouldReleaseOnLeave={params.shouldReleaseOnLeave === 'true'}
          onTicketReplaced={setTicketId}
        />
      )}
    </TicketLoader>
  );
}

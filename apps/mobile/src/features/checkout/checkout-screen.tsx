import { getTimestampTime, type Ticket } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { useMoneyFormatter } from '../../state/use-actor';
import { useHasPassed } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { CountdownBadge } from '../../ui/countdown-badge';
import { Form } from '../../ui/form/form';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { ErrorNotice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { useGetTicketQuery } from '../tickets/tickets-api';
import {
  calculateChangeCents,
  type CheckoutValues,
  createCheckoutValues,
  parsePassengers,
  validateCheckout,
} from './checkout-values';
import { HoldAgainAction } from './hold-again-action';
import { PassengerCard } from './passenger-card';
import { PaymentCard } from './payment-card';
import { useSellTicketMutation } from './sales-api';
import { useReleaseOnLeave } from './use-release-on-leave';

interface CheckoutFormProps {
  ticket: Ticket;
  shouldReleaseOnLeave: boolean;
  onTicketReplaced: (ticketId: string) => void;
}

function CheckoutForm({ ticket, shouldReleaseOnLeave, onTicketReplaced }: CheckoutFormProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatMoney = useMoneyFormatter();
  const [sellTicket, sale] = useSellTicketMutation();
  const hasExpired = useHasPassed(ticket.expiresAt) || ticket.status === 'cancelled';
  const formik = useFormik<CheckoutValues>({
    initialValues: createCheckoutValues(ticket),
    validate: (values) => validateCheckout(values, ticket.totalFareCents),
    onSubmit: submitSale,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formik.dirty && ticket.status !== 'sold');
  useReleaseOnLeave(ticket, shouldReleaseOnLeave);

  async function submitSale(values: CheckoutValues): Promise<void> {
    const { error } = await sellTicket({
      ticketId: ticket.id,
      passengers: parsePassengers(values),
      payment: { method: 'cash' },
    });
    if (error !== undefined) return haptics.signalError();
    haptics.signalSuccess();
    allowLeaving();
    router.replace(
      `/tickets/${ticket.id}?changeCents=${calculateChangeCents(values, ticket.totalFareCents)}`,
    );
  }

  function renderFooter(): ReactNode {
    if (!formik.isSubmitting && ticket.status === 'sold') {
      return (
        <Button
          label={t('pendingRequests.openTicket')}
          onPress={() => router.replace(`/tickets/${ticket.id}`)}
        />
      );
    }
    if (!formik.isSubmitting && hasExpired)
      return <HoldAgainAction expiredTicket={ticket} onHeld={onTicketReplaced} />;
    return (
      <>
        {sale.originalArgs?.ticketId === ticket.id && <ErrorNotice error={sale.error} />}
        <Button
          label={t('checkout.sell', { total: formatMoney(ticket.totalFareCents) })}
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('checkout.title')}
      subtitle={`${getTimestampTime(ticket.departAt)} · ${ticket.routeName}`}
      headerAccessory={
        ticket.expiresAt !== null && (
          <CountdownBadge
            expiresAt={ticket.expiresAt}
            describeTime={(time) => t('checkout.timeLeft', { time })}
          />
        )
      }
      footer={renderFooter()}
    >
      <ScreenContent>
        <Form formik={formik}>
          {formik.values.passengers.map((passenger, index) => (
            <PassengerCard key={passenger.seatNumber} passenger={passenger} index={index} />
          ))}
          <PaymentCard ticket={ticket} />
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
  const query = useGetTicketQuery(ticketId);

  // `data` keeps the previous ticket while its replacement loads, so the form keeps its input.
  if (query.data !== undefined) {
    return (
      <CheckoutForm
        ticket={query.data}
        shouldReleaseOnLeave={params.shouldReleaseOnLeave === 'true'}
        onTicketReplaced={setTicketId}
      />
    );
  }
  return (
    <Screen title={t('checkout.title')}>
      <ScreenContent>
        <QueryFallback query={query} />
      </ScreenContent>
    </Screen>
  );
}

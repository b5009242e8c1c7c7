import type { Ticket } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { useMoneyFormatter } from '../../state/use-actor';
import { useHasPassed } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { Card } from '../../ui/layout';
import { AmountRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AlreadyPaidAction } from '../checkout/already-paid-action';
import { HoldCountdown } from '../checkout/hold-countdown';
import { PaymentCard } from '../checkout/payment-card';
import {
  buildPaymentInput,
  calculateChangeCents,
  INITIAL_PAYMENT_VALUES,
  type PaymentValues,
  validatePayment,
} from '../checkout/payment-values';
import { useReleaseOnLeave } from '../checkout/use-release-on-leave';
import { hasPendingCharge, PendingChargeNotice } from '../tickets/pending-charge-notice';
import { TicketLoader } from '../tickets/ticket-loader';
import { useGetRescheduleQuoteQuery, useRescheduleTicketMutation } from './reschedule-api';
import { TripComparison, type TripComparisonProps } from './trip-comparison';

function getExplanationKey({ oldTicket, quote }: TripComparisonProps): ParseKeys {
  if (oldTicket.status === 'booked') return 'reschedule.explanations.booking';
  if (quote.isSurchargeWaived) return 'reschedule.explanations.noSurcharge';
  return quote.differenceCents < 0 ? 'reschedule.explanations.refund' : 'reschedule.explanations.sameFare';
}

function FareDifference(props: TripComparisonProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { differenceCents } = props.quote;
  if (differenceCents > 0) {
    return (
      <PaymentCard
        ticket={props.newTicket}
        totalCents={differenceCents}
        totalLabel={t('reschedule.toCollect')}
      />
    );
  }
  return (
    <Card gap="xs">
      <AmountRow
        isTotal
        label={t(differenceCents < 0 ? 'refunds.due' : 'reschedule.toCollect')}
        value={formatMoney(Math.abs(differenceCents))}
      />
      <Text variant="detail" color="secondaryText">
        {t(getExplanationKey(props))}
      </Text>
    </Card>
  );
}

function RescheduleForm({ oldTicket, newTicket }: { oldTicket: Ticket; newTicket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatMoney = useMoneyFormatter();
  const ticketIds = { ticketId: oldTicket.id, heldTicketId: newTicket.id };
  const query = useGetRescheduleQuoteQuery(ticketIds);
  const quote = query.currentData;
  const dueCents = Math.max(0, quote?.differenceCents ?? 0);
  const hasExpired = useHasPassed(newTicket.expiresAt) || newTicket.status === 'cancelled';
  const [rescheduleTicket, reschedule] = useRescheduleTicketMutation();

  const formik = useFormik<PaymentValues>({
    initialValues: INITIAL_PAYMENT_VALUES,
    validate: (values) => (dueCents > 0 ? validatePayment(values, newTicket, dueCents) : {}),
    onSubmit: submitReschedule,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formik.values.reference !== '');
  const { keepHold } = useReleaseOnLeave(newTicket, true);

  async function submitReschedule(values: PaymentValues): Promise<void> {
    const { data: result } = await rescheduleTicket({
      ...ticketIds,
      expectedDifferenceCents: quote?.differenceCents,
      payment: dueCents > 0 ? buildPaymentInput(values, newTicket) : undefined,
    });
    if (result === undefined) return haptics.signalError();

    keepHold();
    allowLeaving();
    router.dismissTo(`/tickets/${oldTicket.id}`);
    if (hasPendingCharge(result)) return router.push(`/tickets/${result.id}/qr-payment`);
    haptics.signalSuccess();
    router.push(`/tickets/${result.id}?changeCents=${calculateChangeCents(values, dueCents)}`);
  }

  function renderFooter(): ReactNode {
    const isEditing = !formik.isSubmitting && !reschedule.isSuccess;
    if (isEditing && newTicket.status === 'sold') return <AlreadyPaidAction ticketId={newTicket.id} />;
    if (isEditing && hasExpired) {
      return (
        <>
          <Notice message={t('reschedule.holdExpired')} />
          <Button label={t('reschedule.pickAgain')} onPress={goBack} />
        </>
      );
    }
    if (quote === undefined) return null;
    return (
      <>
        <ErrorNotice error={reschedule.error} />
        <Button
          label={
            dueCents > 0
              ? t('reschedule.collect', { amount: formatMoney(dueCents) })
              : t('reschedule.confirm')
          }
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('reschedule.title')}
      subtitle={oldTicket.routeName}
      headerAccessory={<HoldCountdown ticket={newTicket} />}
      footer={renderFooter()}
    >
      <ScreenContent>
        {!reschedule.isSuccess && <PendingChargeNotice ticket={newTicket} />}
        {quote === undefined ? (
          <QueryFallback query={query} />
        ) : (
          <Form formik={formik}>
            <TripComparison oldTicket={oldTicket} newTicket={newTicket} quote={quote} />
            <FareDifference oldTicket={oldTicket} newTicket={newTicket} quote={quote} />
            <Text variant="caption" color="secondaryText" align="center">
              {t('reschedule.consequence')}
            </Text>
          </Form>
        )}
      </ScreenContent>
      {discardSheet}
    </Screen>
  );
}

export function RescheduleConfirmScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId, heldTicketId } = useLocalSearchParams<{ ticketId: string; heldTicketId: string }>();
  return (
    <TicketLoader ticketId={ticketId} title={t('reschedule.title')}>
      {(oldTicket) => (
        <TicketLoader ticketId={heldTicketId} title={t('reschedule.title')}>
          {(newTicket) => <RescheduleForm oldTicket={oldTicket} newTicket={newTicket} />}
        </TicketLoader>
      )}
    </TicketLoader>
  );
}

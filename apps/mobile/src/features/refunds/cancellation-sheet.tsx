import type { CancellationQuote, Ticket } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../i18n/format';
import { useServices } from '../../services/services';
import { useHasPermission, useMoneyFormatter } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { CheckboxRow } from '../../ui/checkbox-row';
import { DiscardSheet } from '../../ui/form/discard-sheet';
import { Form } from '../../ui/form/form';
import { FormTextField } from '../../ui/form/form-text-field';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { CardsSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import {
  buildCancellationInput,
  type CancellationMode,
  type CancellationValues,
  findPayout,
  validateCancellation,
} from './cancellation-values';
import { PayoutFields } from './payout-fields';
import { QuoteSummary } from './quote-summary';
import { useCancelTicketMutation, useGetCancellationQuoteQuery } from './refunds-api';
import { SeatChecklist } from './seat-checklist';

interface CancellationSheetProps {
  ticket: Ticket;
  mode: CancellationMode;
  onClose: () => void;
}

/** Cancels or refunds the chosen seats at the amount that the server quotes. */
export function CancellationSheet({ ticket, mode, onClose }: CancellationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatMoney = useMoneyFormatter();
  const canWaiveFee = useHasPermission('refunds.approve');
  const [checkedSeatNumbers, setCheckedSeatNumbers] = useState(ticket.cancellableSeatNumbers);
  const [isFeeWaived, setIsFeeWaived] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [cancelTicket, cancellation] = useCancelTicketMutation();

  const seatNumbers = ticket.cancellableSeatNumbers.filter((seatNumber) =>
    checkedSeatNumbers.includes(seatNumber),
  );
  const hasSeats = seatNumbers.length > 0;
  const query = useGetCancellationQuoteQuery(
    hasSeats ? { ticketId: ticket.id, seatNumbers, isFeeWaived } : skipToken,
  );
  // `data` keeps the previous quote on screen while the next one loads.
  const quote = hasSeats && query.error === undefined ? query.data : undefined;

  const formik = useFormik<CancellationValues>({
    initialValues: { method: null, reference: '', feeWaiverReason: '' },
    validate: (values) =>
      quote && validateCancellation(buildCancellationInput(mode, quote, values, isFeeWaived)),
    onSubmit: submitCancellation,
  });
  const payout = quote && findPayout(mode, quote, formik.values);

  async function submitCancellation(values: CancellationValues): Promise<void> {
    if (quote === undefined) return;
    const body = buildCancellationInput(mode, quote, values, isFeeWaived);
    const { error } = await cancelTicket({ ticketId: ticket.id, body });
    if (error !== undefined) return haptics.signalError();
    haptics.signalSuccess();
    onClose();
    showSuccessToast(
      payout
        ? t('refunds.refunded', { amount: formatMoney(payout.amountCents) })
        : t('refunds.cancelled', { count: seatNumbers.length }),
    );
  }

  function formatSubmitLabel({ requiresApproval }: CancellationQuote): string {
    if (payout) return t('refunds.refund', { amount: formatMoney(payout.amountCents) });
    return requiresApproval
      ? t('refunds.cancelAndAsk')
      : t('refunds.cancelSeats', { count: seatNumbers.length });
  }

  const hasTypedText = formik.values.reference !== '' || formik.values.feeWaiverReason !== '';
  const timeLeft = quote && t('refunds.departsIn', { duration: formatMinutes(quote.minutesUntilDeparture) });
  return (
    <Sheet
      title={t(`refunds.titles.${ticket.status === 'booked' ? 'booking' : mode}`)}
      subtitle={ticket.isDisrupted ? t('refunds.tripCancelled') : timeLeft}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
      isSubmitting={formik.isSubmitting}
      footer={
        quote && (
          <>
            {quote.requiresApproval && <Notice message={t('refunds.overLimit')} />}
            <ErrorNotice error={cancellation.error} />
            <Button
              variant="danger"
              label={formatSubmitLabel(quote)}
              isLoading={query.isFetching || formik.isSubmitting}
              onPress={formik.submitForm}
            />
          </>
        )
      }
    >
      <SeatChecklist ticket={ticket} seatNumbers={seatNumbers} onChange={setCheckedSeatNumbers} />
      {!hasSeats && <Notice message={t('refunds.chooseSeats')} />}
      {hasSeats && !quote && <QueryFallback query={query} skeleton={<CardsSkeleton count={2} />} />}
      {quote && (
        <Form formik={formik}>
          {quote.paidCents > 0 && <QuoteSummary quote={quote} payout={payout} />}
          {canWaiveFee && (isFeeWaived || quote.feeCents > 0) && (
            <CheckboxRow label={t('refunds.waiveFee')} isChecked={isFeeWaived} onChange={setIsFeeWaived} />
          )}
          {isFeeWaived && (
            <FormTextField name="feeWaiverReason" label={t('refunds.waiverReason')} autoFocus />
          )}
          {payout && (
            <PayoutFields
              methods={quote.payoutOptions.map((option) => option.method)}
              method={payout.method}
            />
          )}
          {!payout && !quote.requiresApproval && (
            <Text variant="detail" color="secondaryText">
              {t(quote.refundCents > 0 ? 'refunds.staysDue' : 'refunds.nothingDue')}
            </Text>
          )}
        </Form>
      )}
      {isConfirmingDiscard && (
        <DiscardSheet
          message={t('refunds.discardMessage')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

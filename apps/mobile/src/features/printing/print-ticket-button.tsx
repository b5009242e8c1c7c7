import { hasPrintedOriginal, type Ticket } from '@bus/contract';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../ui/button';
import { selectPrinterSettings } from './printer-settings-slice';
import { usePrintJob } from './use-print-job';

interface PrintTicketButtonProps {
  ticket: Ticket;
  /** True directly after the sale, booking or reschedule that issued `ticket`. It allows the automatic print. */
  isNewlyIssued: boolean;
  variant?: 'filled' | 'tinted';
  isFlexible?: boolean;
}

export function PrintTicketButton({
  ticket,
  isNewlyIssued,
  ...buttonProps
}: PrintTicketButtonProps): ReactNode {
  const { t } = useTranslation();
  const { printer, isAutoPrintEnabled } = useSelector(selectPrinterSettings);
  const isReprint = hasPrintedOriginal(ticket.history);
  const { startPrint, isPrinting, failureSheet } = usePrintJob(
    { path: `v1/tickets/${ticket.id}/prints`, ticketId: ticket.id },
    t(ticket.status === 'sold' ? 'printing.ticketIsSold' : 'printing.ticketIsBooked'),
  );

  // React can run an effect again without a change in its dependencies, and that must not print twice.
  const handledStatusRef = useRef<Ticket['status']>(null);
  const printAutomatically = useEffectEvent(() => {
    if (handledStatusRef.current === ticket.status) return;
    handledStatusRef.current = ticket.status;
    if (printer !== null && isAutoPrintEnabled && !isReprint) void startPrint();
  });
  useEffect(() => {
    if (isNewlyIssued) printAutomatically();
  }, [isNewlyIssued, ticket.status]);

  const idleLabel = t(isReprint ? 'printing.reprint' : 'printing.print');
  return (
    <>
      <Button
        {...buttonProps}
        icon={PrinterIcon}
        label={isPrinting ? t('printing.printing') : idleLabel}
        isLoading={isPrinting}
        onPress={startPrint}
      />
      {failureSheet}
    </>
  );
}

import PrinterIcon from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { Button, IconButton } from '../../ui/button';
import type { PrintRequest } from './run-print-job';
import { usePrintJob } from './use-print-job';

function PrintIconButton({ label, request }: { label: string; request: PrintRequest }): ReactNode {
  const { startPrint, isPrinting, failureSheet } = usePrintJob(request);
  return (
    <>
      <IconButton icon={PrinterIcon} label={label} isLoading={isPrinting} onPress={startPrint} />
      {failureSheet}
    </>
  );
}

export function PrintManifestButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const request = { path: `v1/trips/${tripId}/manifest/prints` };
  return <PrintIconButton label={t('printing.printManifest')} request={request} />;
}

export function PrintDailySummaryButton({ date, agentId }: { date: string; agentId?: string }): ReactNode {
  const { t } = useTranslation();
  const request = { path: 'v1/reports/daily/prints', body: { date, agentId } };
  return <PrintIconButton label={t('printing.printDailySummary')} request={request} />;
}

export function PrintRefundReceiptButton({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const canPrint = useHasPermission('tickets.print');
  const { startPrint, isPrinting, failureSheet } = usePrintJob({
    path: `v1/tickets/${ticketId}/refund-receipt/prints`,
  });
  if (!canPrint) return null;
  return (
    <>
      <Button
        variant="tinted"
        icon={ReceiptText}
        label={t(isPrinting ? 'printing.printing' : 'printing.printRefundReceipt')}
        isLoading={isPrinting}
        onPress={startPrint}
      />
      {failureSheet}
    </>
  );
}

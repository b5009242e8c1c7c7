import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Printer } from '../../services/printer-transport';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { describeFailure, RecoveryButtons } from './printer-problem';
import type { PrintFailure } from './run-print-job';

interface PrintFailureSheetProps {
  failure: PrintFailure;
  printer: Printer | null;
  statusLabel: string | undefined;
  onRetry: () => void;
  onChangePrinter: () => void;
  onClose: () => void;
}

export function PrintFailureSheet({
  failure,
  printer,
  statusLabel,
  onRetry,
  onChangePrinter,
  onClose,
}: PrintFailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasPrinter = failure.reason !== 'no_printer';
  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          {hasPrinter ? (
            <RecoveryButtons reason={failure.reason} onRetry={onRetry} />
          ) : (
            <Button label={t('printing.choosePrinter')} onPress={onChangePrinter} />
          )}
          <Row>
            <Button variant="plain" isFlexible={!hasPrinter} label={t('printing.notNow')} onPress={onClose} />
            {hasPrinter && (
              <Button
                variant="tinted"
                isFlexible
                label={t('printing.changePrinter')}
                onPress={onChangePrinter}
              />
            )}
          </Row>
        </>
      }
    >
      <EmptyState
        {...describeFailure(failure, printer)}
        action={statusLabel !== undefined && <Badge tone="success" icon={Check} label={statusLabel} />}
      />
    </Sheet>
  );
}

import { parsePnr } from '@bus/contract';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ScannerSheet } from '../scanner/scanner-sheet';

export function ScanTicketButton({ onScan }: { onScan: (pnr: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'closed' | 'scanning' | 'invalidCode'>('closed');
  const closeScanner = (): void => setState('closed');

  function handleScan(code: string): void {
    const pnr = parsePnr(code);
    if (pnr === null) return setState('invalidCode');
    closeScanner();
    onScan(pnr);
  }

  return (
    <>
      <IconButton
        icon={ScanLine}
        color="primary"
        background="primaryTint"
        label={t('ticketSearch.scan')}
        onPress={() => setState('scanning')}
      />
      {state !== 'closed' && (
        <ScannerSheet
          title={t('ticketSearch.scan')}
          help={t('ticketSearch.scanHelp')}
          alternative={{ label: t('ticketSearch.typePnr'), onPress: closeScanner }}
          onScan={handleScan}
          onClose={closeScanner}
        >
          {state === 'invalidCode' && <Notice message={t('ticketSearch.notATicket')} />}
        </ScannerSheet>
      )}
    </>
  );
}

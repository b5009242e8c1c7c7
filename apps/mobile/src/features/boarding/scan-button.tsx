import { type BoardingResult, parsePnr } from '@bus/contract';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { ScannerSheet } from '../scanner/scanner-sheet';
import { useBoardPassengersMutation } from './boarding-api';
import { ScanResult } from './scan-result';

// Reserved between scans, so that the viewfinder does not move.
const RESULT_HEIGHT = 92;
const NOT_FOUND_RESULT: BoardingResult = { outcome: 'not_found', ticket: null };

function BoardingScannerSheet({ tripId, onClose }: { tripId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [boardPassengers, { isLoading }] = useBoardPassengersMutation();
  const [lastScan, setLastScan] = useState<{ data?: BoardingResult; error?: unknown }>({});

  async function handleScan(code: string): Promise<void> {
    setLastScan({});
    // A code that is not a PNR may be a payment code, so it never leaves the device.
    const pnr = parsePnr(code);
    const scan = pnr === null ? { data: NOT_FOUND_RESULT } : await boardPassengers({ tripId, pnr });
    setLastScan(scan);
    if (scan.data?.outcome === 'boarded') haptics.signalSuccess();
    else haptics.signalError();
  }

  function openTicket(ticketId: string): void {
    onClose();
    router.push(`/tickets/${ticketId}`);
  }

  return (
    <ScannerSheet
      title={t('boarding.scan.title')}
      help={t('boarding.scan.help')}
      alternative={{ label: t('boarding.scan.alternative'), onPress: onClose }}
      isPaused={isLoading}
      onScan={handleScan}
      onClose={onClose}
    >
      <Column style={{ minHeight: RESULT_HEIGHT }}>
        {lastScan.data && <ScanResult result={lastScan.data} onOpenTicket={openTicket} />}
        <ErrorNotice error={lastScan.error} />
      </Column>
    </ScannerSheet>
  );
}

export function ScanButton({ tripId, isMainAction }: { tripId: string; isMainAction: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Button
        variant={isMainAction ? 'filled' : 'tinted'}
        icon={ScanLine}
        label={t('boarding.scan.action')}
        isFlexible={isMainAction}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <BoardingScannerSheet tripId={tripId} onClose={() => setIsScanning(false)} />}
    </>
  );
}
